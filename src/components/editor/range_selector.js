import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {createStylesHook, SPACING} from '../../theme';
import {Banner} from '../controls/banner';
import {Button} from '../controls/button';
import {EditorInput} from '../keyboard/editor_input';
import {BODY_LINE_HEIGHT} from './text_content';

/**
 * Covers the editor with the note's whole text, so that a selection can span
 * the title and several rows.
 */
export function RangeSelector({range, onCopy, onCancel}) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Banner message={t('editor.copy.rangeHint')} />
      {/* Android cannot select in an input that is not editable. This one has
          no keyboard and no `onChangeText`, so any change is reverted. */}
      <EditorInput
        isMain
        autoFocus
        label={t('editor.copy.rangeField')}
        showSoftInputOnFocus={false}
        autoCorrect={false}
        spellCheck={false}
        scrollEnabled
        initialSelection={range.selection}
        containerStyle={styles.filling}
        style={styles.text}
        getText={() => range.text}
      />
      <View style={styles.buttons}>
        <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
        <Button
          label={t('editor.copy.copySelection')}
          style={styles.copyButton}
          onPress={onCopy}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: {backgroundColor: colors.paper},
  filling: {flex: 1},
  text: {
    flex: 1,
    lineHeight: BODY_LINE_HEIGHT,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  copyButton: {flexGrow: 1, flexShrink: 1},
}));
