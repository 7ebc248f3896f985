import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {createStylesHook, FIXED_FONT_SCALE_LIMIT, SPACING} from '../../theme';
import {useAnnouncement} from '../../utils/use_announcement';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {EditorInput} from '../keyboard/editor_input';
import {BODY_LINE_HEIGHT} from './text_content';

/**
 * Covers the editor with the note's whole text, so that a selection can span
 * the title and several rows.
 */
export function RangeSelector({range, onCopy, onCancel}) {
  const styles = useStyles();
  const hint = t('editor.copy.rangeHint');
  useAnnouncement(hint);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.header}>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={FIXED_FONT_SCALE_LIMIT}
          style={styles.filling}>
          {hint}
        </AppText>
        <IconButton icon={X} label={t('common.cancel')} onPress={onCancel} />
      </View>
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
      <Button
        label={t('editor.copy.copySelection')}
        isCompact
        style={styles.copyButton}
        onPress={onCopy}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: {backgroundColor: colors.paper},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.accentSoft,
  },
  filling: {flex: 1},
  text: {
    flex: 1,
    lineHeight: BODY_LINE_HEIGHT,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  copyButton: {margin: SPACING.sm, paddingHorizontal: 0},
}));
