import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {
  buildGuestAppearance,
  getAppearanceId,
  listAppearanceChoices,
  listUniqueAppearances,
} from '../../../domain/answers';
import {t} from '../../../i18n';
import {useServices, useStore} from '../../../stores/context';
import {createStylesHook, RADIUS, SPACING} from '../../../theme';
import {AppText} from '../../controls/app_text';
import {IconButton} from '../../controls/icon_button';
import {Touchable} from '../../controls/touchable';
import {CreatureSprite} from '../../sprites/creature_sprite';
import {describeAppearance} from '../garden_text';

const CELL_SIZE = 68;

/** Selects the look of one of the user's creatures, or of a newly hatched one. */
export function CreaturePicker({appearance, disabled, onChange}) {
  const styles = useStyles();
  const {noteStore} = useStore();
  const {generateId} = useServices();
  const [choices, setChoices] = useState(() =>
    listAppearanceChoices(appearance, noteStore.activeNotes),
  );

  function hatchCreature() {
    const newAppearance = buildGuestAppearance(generateId());
    setChoices(listUniqueAppearances([newAppearance, ...choices]));
    onChange(newAppearance);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" aria-hidden>
        {t('sharing.answer.creature')}
      </AppText>
      <View style={styles.row}>
        <IconButton
          icon={Plus}
          color="accentText"
          label={t('sharing.answer.newCreature')}
          disabled={disabled}
          style={[styles.cell, styles.newCell]}
          onPress={hatchCreature}
        />
        <ScrollView
          key={getAppearanceId(choices[0])}
          horizontal
          role="radiogroup"
          aria-label={t('sharing.answer.creature')}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}>
          {choices.map(choice => {
            const choiceId = getAppearanceId(choice);
            const isSelected = choiceId === getAppearanceId(appearance);
            return (
              <Touchable
                key={choiceId}
                role="radio"
                aria-checked={isSelected}
                aria-label={describeAppearance(choice)}
                disabled={disabled}
                style={[styles.cell, isSelected && styles.selected]}
                onPress={() => onChange(choice)}>
                <CreatureSprite appearance={choice} size={CELL_SIZE - 6} />
              </Touchable>
            );
          })}
        </ScrollView>
      </View>
      <AppText variant="caption" color="textMuted">
        {t('sharing.answer.creatureHint')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {gap: 6},
  row: {flexDirection: 'row', gap: SPACING.sm},
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  newCell: {borderStyle: 'dashed', borderColor: colors.controlBorder},
  selected: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentSoft,
  },
}));
