import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getWrapIndexes} from '../../domain/caret';
import {AppText} from '../controls/app_text';
import {AppTextInput} from '../controls/text_field';
import {EditorField} from './EditorField';
import {useFieldTracker} from './FieldTracker';
import {useClearInput} from './use_clear_input';

/** An input does not report where its lines wrap; a Text of its size does. */
const WrapMeasurer = observer(function WrapMeasurer({field, style, ...props}) {
  if (useFieldTracker().measuredField !== field) {
    return null;
  }
  return (
    <AppText
      aria-hidden
      style={[style, styles.measurer]}
      onTextLayout={({nativeEvent}) => {
        field.wrapIndexes = getWrapIndexes(nativeEvent.lines);
      }}
      {...props}>
      {field.text}
    </AppText>
  );
});

/**
 * A field of the editor, which the cursor stick can drive. It is always
 * multiline, because a single-line input drops the line breaks of a paste.
 *
 * `getText()` returns the stored text, and is observed. Nothing is written
 * into the input while the two agree; when a change is refused or rewritten,
 * the input is made to show the stored text.
 *
 * With `onSubmit`, Return calls it and leaves the keyboard open.
 */
export function EditorInput({
  getText,
  onChangeText,
  onSubmit,
  onFocus,
  onBlur,
  isMain = false,
  autoFocus = false,
  initialSelection,
  containerStyle,
  style,
  ...props
}) {
  const tracker = useFieldTracker();
  const [field] = useState(() => new EditorField(getText()));
  const clearInput = useClearInput(field.inputRef);
  const [mount, setMount] = useState({
    key: 0,
    autoFocus,
    selection: initialSelection,
  });

  /** Without a `selection`, the caret goes to the end. */
  function showStoredText(selection) {
    const text = getText();
    if (text === field.text) {
      return;
    }
    field.resetText(text);
    tracker.setMeasuredField(null);
    if (text === '') {
      clearInput();
    } else {
      const isFocused = tracker.focusedField === field;
      setMount(({key}) => ({
        key: key + 1,
        autoFocus: isFocused,
        selection: isFocused ? (selection ?? field.selection) : undefined,
      }));
    }
  }

  function handleChangeText(text) {
    const {text: previousText, selection: previousSelection} = field;
    // Some Android keyboards insert a line break instead of submitting.
    const isReturn =
      onSubmit &&
      text !== previousText &&
      text.replace('\n', '') === previousText;
    field.recordText(text);
    tracker.setMeasuredField(null);
    if (isReturn) {
      onSubmit();
    } else {
      onChangeText?.(text);
    }
    // After Return in a filled field the focus is on its way to another one,
    // and the line break is removed once it has left.
    if (!isReturn || getText() === '') {
      const isRefused = getText() === previousText;
      showStoredText(isRefused ? previousSelection : undefined);
    }
  }

  function handleFocus() {
    tracker.recordFocus(field);
    onFocus?.();
  }

  function handleBlur() {
    tracker.recordBlur(field);
    showStoredText();
    onBlur?.();
  }

  useEffect(() => reaction(getText, () => showStoredText()));

  useEffect(
    () => tracker.registerField(field, {isMain}),
    [field, isMain, tracker],
  );

  useEffect(() => {
    if (mount.selection) {
      field.select(mount.selection.start, mount.selection.end);
    }
  }, [field, mount]);

  return (
    <View style={containerStyle}>
      <AppTextInput
        key={mount.key}
        ref={field.inputRef}
        initialText={field.text}
        autoFocus={mount.autoFocus}
        multiline
        scrollEnabled={false}
        submitBehavior={onSubmit ? 'submit' : 'newline'}
        style={[styles.input, style]}
        onChangeText={handleChangeText}
        onSubmitEditing={() => onSubmit?.()}
        onSelectionChange={({nativeEvent}) =>
          field.recordSelection(nativeEvent.selection)
        }
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...props}
      />
      <WrapMeasurer
        field={field}
        style={style}
        maxFontSizeMultiplier={props.maxFontSizeMultiplier}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {paddingHorizontal: 0, paddingVertical: 0, textAlignVertical: 'top'},
  measurer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
});
