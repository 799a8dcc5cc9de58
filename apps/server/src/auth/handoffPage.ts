import { APP_ID, APP_SCHEME } from '@halfsies/shared';
import { renderHtmlPage } from '../lib/htmlPage';

/** Google's redirect target on phones. Some browsers open an app only after a tap, hence the link. */
export const HANDOFF_PAGE = renderHtmlPage(
  'Halfsies',
  `<h1>Almost there</h1>
  <p>Go back to the app to finish signing in.</p>
  <a class="primary" id="app-link">Open Halfsies</a>
  <script src="/auth/handoff.js"></script>`,
);

/**
 * Passes the fragment's parameters to a fixed address. The `intent:` form names the package, so no other Android app
 * can receive the token. Safari on an iPad reports itself as a Macintosh.
 */
export const HANDOFF_SCRIPT = `
const target = '://auth/return?' + new URLSearchParams(location.hash.slice(1));
const appUrl = /iPhone|iPad|iPod|Macintosh/.test(navigator.userAgent)
  ? '${APP_SCHEME}' + target
  : 'intent' + target + '#Intent;scheme=${APP_SCHEME};package=${APP_ID};end';
history.replaceState(null, '', location.pathname);
document.getElementById('app-link').href = appUrl;
location.replace(appUrl);
`;
