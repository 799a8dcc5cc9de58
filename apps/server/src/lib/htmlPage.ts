/** Wraps trusted markup in a phone-sized page with the app's colors. */
export function renderHtmlPage(title: string, bodyHtml: string): string {
  return /* HTML */ `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        <style>
          :root {
            color-scheme: dark;
            background: #15111f;
            color: #f5efff;
            font:
              16px/1.5 system-ui,
              sans-serif;
          }
          main,
          form {
            display: grid;
            gap: 12px;
          }
          main {
            max-width: 400px;
            margin: 10vh auto;
            padding: 0 16px;
          }
          h1,
          p {
            margin: 0;
          }
          p,
          label {
            color: #b8add1;
          }
          a,
          button,
          input {
            padding: 12px;
            border: 2px solid #55466f;
            background: #2f2545;
            color: inherit;
            font: inherit;
          }
          a,
          button {
            font-weight: bold;
            text-align: center;
            text-decoration: none;
            cursor: pointer;
          }
          a:active,
          button:active {
            transform: scale(0.96);
          }
          .primary {
            border-color: #0b0812;
            background: #c9185f;
          }
        </style>
      </head>
      <body>
        <main>${bodyHtml}</main>
      </body>
    </html>`;
}
