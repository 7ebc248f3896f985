import {useState} from 'react';
import {truncateText} from '../../domain/text';
import {t} from '../../i18n';
import {useFieldTracker} from './FieldTracker';

const MAX_SPOKEN_GRAPHEME_COUNT = 30;

// Screen readers send `increment` and `decrement` for a swipe on a slider.
const MOVES_BY_ACTION = {
  increment: {axis: 'horizontal', stepCount: 1},
  decrement: {axis: 'horizontal', stepCount: -1},
  lineUp: {axis: 'vertical', stepCount: -1},
  lineDown: {axis: 'vertical', stepCount: 1},
  selectNext: {axis: 'horizontal', stepCount: 1, isSelecting: true},
  selectPrevious: {axis: 'horizontal', stepCount: -1, isSelecting: true},
  selectLineUp: {axis: 'vertical', stepCount: -1, isSelecting: true},
  selectLineDown: {axis: 'vertical', stepCount: 1, isSelecting: true},
};

function describeCaret({text, selectedText, caretIndex}) {
  const excerpt = truncateText(
    selectedText || text.slice(caretIndex),
    MAX_SPOKEN_GRAPHEME_COUNT,
  );
  if (excerpt === '') {
    return t('editor.stick.atEnd');
  }
  return t(selectedText ? 'editor.stick.selected' : 'editor.stick.before', {
    text: excerpt,
  });
}

/** Returns the props with which a screen reader operates the cursor stick. */
export function useStickAccessibility() {
  const tracker = useFieldTracker();
  const [valueText, setValueText] = useState(() => t('editor.stick.hint'));

  function runAction({nativeEvent: {actionName}}) {
    const {axis, stepCount, isSelecting} = MOVES_BY_ACTION[actionName];
    const field = tracker.activateField();
    const index = field.findIndex(field.caretIndex, axis, stepCount);
    field.moveCaret(index, {isSelecting});
    setValueText(describeCaret(field));
  }

  return {
    // The stick springs back, so its value is always the centre of its range.
    'aria-valuemin': -1,
    'aria-valuemax': 1,
    'aria-valuenow': 0,
    'aria-valuetext': valueText,
    accessibilityActions: Object.keys(MOVES_BY_ACTION).map(name => ({
      name,
      label: t(`editor.stick.actions.${name}`),
    })),
    onAccessibilityAction: runAction,
  };
}
