const PATH_PATTERN = /^\/[gc]\/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
// 32 bytes in base58. Mail scanners rewrite "#" as "%23", and some encode that again.
const KEY_PATTERN = /(?:#|%(?:25)*23)([1-9A-HJ-NP-Za-km-z]{32,44})/;
const COPIED_LABEL_DURATION_MS = 2000;

function showOpenLink(pathWithKey) {
  const openLink = document.getElementById('open-link');
  openLink.href = `${openLink.dataset.scheme}:/${pathWithKey}`;
  openLink.hidden = false;
}

function showCopyButton(url) {
  const copyButton = document.getElementById('copy-button');
  const defaultLabel = copyButton.textContent;
  copyButton.hidden = false;
  copyButton.addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(url);
    } catch {
      // The browsers inside some chat apps deny clipboard access.
      document.getElementById('link-text').textContent = url;
      document.getElementById('copy-failure-notice').hidden = false;
      return;
    }
    copyButton.textContent = copyButton.dataset.copiedLabel;
    setTimeout(() => {
      copyButton.textContent = defaultLabel;
    }, COPIED_LABEL_DURATION_MS);
  });
}

function showIncompleteNotice() {
  document.getElementById('description').hidden = true;
  document.getElementById('incomplete-notice').hidden = false;
}

const path = location.pathname.toLowerCase().match(PATH_PATTERN)?.[0];
const key = location.href.match(KEY_PATTERN)?.[1];

if (path && key) {
  // With the key back in the fragment, a reload does not send it to the server.
  history.replaceState(null, '', `${path}#${key}`);
  showOpenLink(`${path}#${key}`);
  showCopyButton(location.href);
} else {
  showIncompleteNotice();
  if (path) {
    // The app may have stored this link's key earlier.
    showOpenLink(path);
  }
}

// Pasting the complete link over an incomplete one changes only the fragment.
window.addEventListener('hashchange', () => location.reload());
