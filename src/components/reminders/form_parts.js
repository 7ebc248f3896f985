import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {RADIUS, SPACING, useTheme} from '../../theme';
import {Row} from '../cells/row';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {Touchable} from '../controls/touchable';

export function ChipGroup(props) {
  return <View role="radiogroup" style={styles.row} {...props} />;
}

/** Puts its fields side by side, or one below the other if they do not fit. */
export function FieldRow({children}) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.field}>{child}</View>,
      )}
    </View>
  );
}

export function CheckboxRow({isChecked, onChange, ...props}) {
  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      icon={isChecked ? SquareCheckBig : Square}
      onPress={() => onChange(!isChecked)}
      {...props}
    />
  );
}

/** Save, beside Remove if `onRemove` is given. */
export function FormActions({removeLabel, canSave = true, onRemove, onSave}) {
  return (
    <FieldRow>
      {onRemove && (
        <Button
          label={t('common.remove')}
          aria-label={removeLabel}
          variant="danger"
          onPress={onRemove}
        />
      )}
      <Button label={t('common.save')} disabled={!canSave} onPress={onSave} />
    </FieldRow>
  );
}

/** A compact warning whose tap leads to the remedy. */
export function WarningButton({message, isError, style, onPress}) {
  const {colors} = useTheme();
  const backgroundColor = isError ? colors.dangerSoft : colors.accentSoft;
  return (
    <Touchable
      style={[styles.warning, {backgroundColor}, style]}
      onPress={onPress}>
      <TriangleAlert size={16} color={colors.text} />
      <AppText variant="caption" style={styles.warningText}>
        {message}
      </AppText>
      <ChevronRight size={16} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  field: {flexGrow: 1, maxWidth: '100%'},
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  warningText: {flex: 1, fontWeight: '600'},
});
