import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_GARDEN_NAME_LENGTH} from '../../domain/garden_names';
import {t} from '../../i18n';
import {useServices} from '../../stores/context';
import {SPACING} from '../../theme';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';

/** `onSubmit(name)` saves the name, or returns the code of its error. */
export function GardenNameForm({
  initialName = '',
  submitLabel,
  onSubmit,
  onClose,
}) {
  const {dialogs} = useServices();
  const navigation = useNavigation();
  const [name, setName] = useState(initialName);
  const [errorCode, setErrorCode] = useState(null);

  usePreventRemove(name.trim() !== initialName, async ({data}) => {
    const isConfirmed = await dialogs.askConfirmation({
      title: t('decor.gardens.discardTitle'),
      confirmLabel: t('decor.gardens.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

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
