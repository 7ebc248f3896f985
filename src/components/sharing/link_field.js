import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {SPACING} from '../../theme';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';
import {useOpenLink} from './use_open_link';

/** Takes a link, or a whole message that holds one. */
export function LinkField() {
  const openLink = useOpenLink();
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);

  function submitText() {
    setHasError(!openLink(text));
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('sharing.link.field')}
        placeholder={t('sharing.link.placeholder')}
        error={hasError ? t('sharing.link.notALink') : null}
        multiline
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setText}
      />
      <Button label={t('sharing.link.open')} onPress={submitText} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {alignSelf: 'stretch', gap: SPACING.md},
});
