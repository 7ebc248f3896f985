import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_GARDEN_NAME_LENGTH} from '../../domain/garden_names';
import {t} from '../../i18n';
import {SPACING} from '../../theme';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';
import {useDiscardGuard} from '../controls/use_discard_guard';

/** `onSubmit(name)` saves the name, or returns the code of its error. */
export function GardenNameForm({
  initialName = '',
  submitLabel,
  onSubmit,
  onClose,
}) {
  const [name, setName] = useState(initialName);
  const [errorCode, setErrorCode] = useState(null);

  useDiscardGuard(name.trim() !== initialName);

  function changeName(text) {
    setName(text);
    setErrorCode(null);
  }

  function submitName() {
    const code = onSubmit(name);
    if (code) {
      setErrorCode(code);
    } else {
      onClose();
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('decor.gardens.name')}
        placeholder={t('decor.gardens.namePlaceholder')}
        initialText={initialName}
        error={
          errorCode &&
          t(`decor.gardens.errors.${errorCode}`, {
            limit: MAX_GARDEN_NAME_LENGTH,
          })
        }
        autoFocus
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="plain"
          isCompact
          onPress={onClose}
        />
        <Button label={submitLabel} isCompact onPress={submitName} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.sm, padding: SPACING.lg},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
