/**
 * react-native-web puts each sheet in a dialog element, which the sheet library
 * has no prop to name. This names it after the sheet's heading.
 */
export function labelDialogs() {
  new MutationObserver(mutations => {
    for (const {target} of mutations) {
      if (target.role === 'dialog') {
        target.ariaLabel ??= target.querySelector('h1')?.textContent;
      }
    }
  }).observe(document.body, {subtree: true, attributeFilter: ['role']});
}
