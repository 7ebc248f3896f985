import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, useTheme} from '../../theme';
import {useAnnouncement} from '../../utils/use_announcement';
import {AppText} from './app_text';
import {Button} from './button';

/** A lasting notice, which screen readers announce when it appears. */
export function Banner({
  message,
  icon: Icon,
  isError = false,
  actionLabel,
  onAction,
  maxFontSizeMultiplier,
  style,
}) {
  const {colors} = useTheme();
  const backgroundColor = isError ? colors.dangerSoft : colors.accentSoft;
  useAnnouncement(message);
  return (
    <View style={[styles.banner, {backgroundColor}, style]}>
      {Icon && <Icon size={20} color={colors.text} />}
      <AppText
        variant="label"
        role="alert"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <Button
          label={actionLabel}
          variant="plain"
          isCompact
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.action}
          onPress={onAction}
        />
      )}
    </View>
  );
}

/** A Banner in the shape of the sections and fields around it. */
export function InlineBanner(props) {
  return <Banner style={styles.inline} {...props} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  action: {flexShrink: 1},
  inline: {borderRadius: RADIUS.md},
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    paddingVertical: SPACING.md,
  },
});
