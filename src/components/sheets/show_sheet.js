import {Keyboard} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';

/** Opens a sheet from a screen, and resolves when it has closed. */
export function showSheet(sheetId, payload) {
  Keyboard.dismiss();
  // Without a `context`, a double tap opens a second sheet inside the first.
  return SheetManager.show(sheetId, {payload, context: 'global'});
}
