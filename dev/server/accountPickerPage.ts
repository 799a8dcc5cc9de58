import { renderHtmlPage } from '../../apps/server/src/lib/htmlPage';

const SAMPLE_ACCOUNT_NAMES = ['Mina', 'Theo', 'Juniper'];

// A form without an action posts to the page's own URL, which keeps the authorization request's parameters.
export const ACCOUNT_PICKER_PAGE = renderHtmlPage(
  'Choose an account',
  `<h1>Choose an account</h1>
  <p>This page stands in for Google during development. The same name is always the same account.</p>
  <form method="post">
    ${SAMPLE_ACCOUNT_NAMES.map((name) => `<button name="name" value="${name}">${name}</button>`).join('')}
  </form>
  <form method="post">
    <label for="name">Name</label>
    <input id="name" name="name" autocomplete="off" required />
    <button class="primary">Sign in</button>
  </form>
  <form method="post"><button name="cancel" value="true">Cancel</button></form>`,
);
