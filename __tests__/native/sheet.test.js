import {act, screen} from '@testing-library/react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {renderApp} from '../../test/render_app';

test("a sheet's content ends above the keyboard", async () => {
  useKeyboardState.mockImplementation(selector => selector({height: 260}));
  await renderApp();

  await act(async () => {
    SheetManager.show('pasteLink');
  });

  expect(screen.getByTestId('sheet-keyboard-inset')).toHaveStyle({height: 260});
});
