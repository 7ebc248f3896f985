import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  renderEditor,
  runAccessibilityAction,
  selectText,
  setSelectionMock,
} from '../../test/editor/render_editor';

function nudgeStick(translation) {
  act(() =>
    fireGestureHandler(getByGestureTestId('cursor-stick'), [
      translation,
      translation,
      translation,
    ]),
  );
}

function getStick() {
  return screen.getByRole('slider', {name: 'Cursor stick'});
}

test('the stick moves the caret of the focused field', async () => {
  await renderEditor({title: '🎂 party', body: 'Bring candles'});
  selectText('Title', 0);

  nudgeStick({translationX: 12, translationY: 0});

  expect(setSelectionMock).toHaveBeenLastCalledWith(2, 2);
  expect(setSelectionMock.mock.contexts[0].props['aria-label']).toBe('Title');
});

test('the stick moves by the lines that the text wraps into', async () => {
  await renderEditor({title: 'Count', body: 'one two three'});
  selectText('Note', 1);
  nudgeStick({translationX: 12, translationY: 0});
  fireEvent(
    screen.getByText('one two three', {includeHiddenElements: true}),
    'textLayout',
    {
      nativeEvent: {lines: [{text: 'one two '}, {text: 'three'}]},
    },
  );

  nudgeStick({translationX: 0, translationY: 12});

  expect(setSelectionMock).toHaveBeenLastCalledWith(10, 10);
});

test('a screen reader can move the caret and select with the stick', async () => {
  await renderEditor({body: 'milk\neggs'});
  selectText('Note', 0);

  runAccessibilityAction(getStick(), 'Line down');
  runAccessibilityAction(getStick(), 'Next character');
  runAccessibilityAction(getStick(), 'Select previous character');

  expect(setSelectionMock).toHaveBeenLastCalledWith(5, 6);
  expect(getStick()).toHaveAccessibilityValue({text: 'Selected: e'});
});
