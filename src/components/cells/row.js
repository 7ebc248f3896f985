import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {SPACING, useTheme} from '../../theme';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';

/**
 * One row of a list or Section, led by an `icon` component or a `picture`
 * element. `trailing` sits outside the pressable area, so it may be a control.
 */
export function Row({
  title,
  subtitle,
  icon: Icon,
  picture,
  trailing,
  color = 'text',
  hasChevron = false,
  numberOfLines,
  ...props
}) {
  const {colors} = useTheme();
  const Content = props.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Content style={styles.content} {...props}>
        {Icon && (
          <Icon
            size={22}
            color={color === 'text' ? colors.accentText : colors[color]}
          />
        )}
        {picture}
        <View style={styles.texts}>
          <AppText color={color} numberOfLines={numberOfLines}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={numberOfLines}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {hasChevron && <ChevronRight size={20} color={colors.controlBorder} />}
      </Content>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: {flex: 1, gap: 2},
  trailing: {maxWidth: '50%', paddingRight: SPACING.sm},
});
