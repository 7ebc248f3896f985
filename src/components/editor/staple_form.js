import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {SPACING} from '../../theme';
import {Button} from '../controls/button';
import {FieldError, TextField} from '../controls/text_field';
import {useClearInput} from '../keyboard/use_clear_input';
import {formatItemMessage} from './messages';

/** Adds staples, or renames `staple`. Text left in it is saved as it closes. */
export function StapleForm({staple, onSaved, style}) {
  const {stapleStore} = useStore();
  const inputRef = useRef(null);
  const clearInput = useClearInput(inputRef);
  const textRef = useRef(staple?.text ?? '');
  const [error, setError] = useState(null);
  const stapleId = staple?.id;

  useEffect(
    () => () => {
      stapleStore.saveStaple(textRef.current, stapleId);
    },
    [stapleId, stapleStore],
  );

  function handleChangeText(text) {
    textRef.current = text;
    setError(null);
  }

  function saveStaple() {
    const text = textRef.current;
    const refusal = stapleStore.saveStaple(text, stapleId);
    if (refusal) {
      setError(formatItemMessage(`editor.staples.${refusal}`, text));
      return;
    }
    textRef.current = '';
    clearInput();
    onSaved?.();
  }

  return (
    <View style={[styles.form, style]}>
      <View style={styles.row}>
        <TextField
          ref={inputRef}
          label={t(staple ? 'editor.staples.name' : 'editor.staples.new')}
          initialText={staple?.text}
          placeholder={t('editor.staples.placeholder')}
          autoFocus={Boolean(staple)}
          returnKeyType="done"
          submitBehavior="submit"
          style={styles.field}
          onChangeText={handleChangeText}
          onSubmitEditing={saveStaple}
        />
        <Button
          label={t(staple ? 'common.save' : 'common.add')}
          onPress={saveStaple}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
  field: {flex: 1},
});
