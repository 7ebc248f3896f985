// Gives the browser's textarea what a phone's multiline TextInput has and
// react-native-web lacks.

HTMLTextAreaElement.prototype.setSelection =
  HTMLTextAreaElement.prototype.setSelectionRange;

// It grows with its text.
const styleSheet = new CSSStyleSheet();
styleSheet.replaceSync('textarea { field-sizing: content; }');
document.adoptedStyleSheets.push(styleSheet);

// It keeps the focus while the toolbar above the keyboard is touched.
document.addEventListener('mousedown', event => {
  if (event.target.closest('[role="toolbar"]')) {
    event.preventDefault();
  }
});
