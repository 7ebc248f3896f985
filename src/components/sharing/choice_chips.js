import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppText} from '../controls/app_text';
import {Chip} from '../controls/chip';

/** A form field that selects one of `choices`, each `{value, label, icon}`. */
export function ChoiceChips({label, hint, choices, value, onChange}) {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {choices.map(choice => (
          <Chip
            key={choice.value}
            role="radio"
            label={choice.label}
            icon={choice.icon}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
      {hint ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
