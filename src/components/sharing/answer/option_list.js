import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';
import {t} from '../../../i18n';
import {createStylesHook} from '../../../theme';
import {Row} from '../../cells/row';
import {Section} from '../../cells/section';
import {FieldError} from '../../controls/text_field';

export function OptionList({
  options,
  selectedIndex,
  error,
  disabled,
  onSelect,
}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Section>
        <View role="radiogroup" aria-label={t('sharing.answer.text')}>
          {options.map((option, index) => {
            const isSelected = index === selectedIndex;
            return (
              <View key={option} style={isSelected && styles.selected}>
                <Row
                  role="radio"
                  aria-checked={isSelected}
                  icon={isSelected ? CircleCheck : Circle}
                  title={option}
                  disabled={disabled}
                  onPress={() => onSelect(index)}
                />
              </View>
            );
          })}
        </View>
      </Section>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {gap: 6},
  selected: {backgroundColor: colors.accentSoft},
}));
