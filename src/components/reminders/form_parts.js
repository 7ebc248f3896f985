import {Children} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {SPACING, useTheme} from '../../theme';
import {Row} from '../cells/row';

export function ChipGroup(props) {
  return <View style={styles.row} {...props} />;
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

export function SwitchRow({title, subtitle, value, onValueChange}) {
  const {colors} = useTheme();
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          hitSlop={SPACING.md}
          trackColor={{false: colors.controlBorder, true: colors.accent}}
          style={styles.switch}
          onValueChange={onValueChange}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  field: {flexGrow: 1, maxWidth: '100%'},
  switch: {marginRight: SPACING.sm},
});
