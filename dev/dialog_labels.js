/**
 * react-native-web puts each sheet in a dialog element, which the sheet library
 * has no prop to name. This names it after the sheet's heading.
 */
export function labelDialogs() {
  new MutationObserver(() => {
    for (const dialog of document.querySelectorAll('[aria-modal]')) {
      dialog.ariaLabel ??= dialog.querySelector('h1')?.textContent;
    }
  }).observe(document.body, {subtree: true, childList: true});
}
