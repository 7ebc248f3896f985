import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {observer} from 'mobx-react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Row} from '../../components/cells/row';
import {Section} from '../../components/cells/section';
import {AppText} from '../../components/controls/app_text';
import {ScrollScreen} from '../../components/controls/scroll_screen';
import {CreatureSprite} from '../../components/sprites/creature_sprite';
import {hasScenery, SCENERY_NOTE_COUNTS} from '../../domain/scenery';
import {
  ALL_SPECIES,
  WALKING_SPECIES,
  WINGED_SPECIES,
} from '../../domain/species';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {SPACING} from '../../theme';

// Above this, a third of a small screen is narrower than a species' name.
const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

const SpeciesCell = observer(function SpeciesCell({species}) {
  const record = useStore().fieldGuideStore.metSpecies.get(species);
  const {stage, palette} = record ?? {stage: 'grown', palette: 0};
  const isWide = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;
  return (
    <View
      accessible
      testID={species}
      style={[styles.cell, isWide && styles.wideCell]}>
      <CreatureSprite
        appearance={{species, stage, palette, outfitId: null}}
        size={76}
        isSilhouette={!record}
      />
      {record && (
        <AppText variant="label" style={styles.centered}>
          {t(`art.species.${species}`)}
        </AppText>
      )}
      <AppText variant="caption" color="textMuted" style={styles.centered}>
        {t(record ? `art.stages.${stage}` : 'garden.guide.unknown')}
      </AppText>
    </View>
  );
});

function SpeciesSection({title, footer, speciesIds}) {
  return (
    <Section title={title} footer={footer}>
      <View style={styles.grid}>
        {speciesIds.map(species => (
          <SpeciesCell key={species} species={species} />
        ))}
      </View>
    </Section>
  );
}

export const FieldGuideScreen = observer(function FieldGuideScreen() {
  const {fieldGuideStore, gardenStore} = useStore();
  const noteCount = gardenStore.countNotes(gardenStore.currentGarden.id);
  return (
    <ScrollScreen tabIndex={0}>
      <AppText variant="bodyStrong" style={styles.centered}>
        {t('garden.guide.progress', {
          metCount: fieldGuideStore.metSpecies.size,
          speciesCount: ALL_SPECIES.length,
        })}
      </AppText>
      <SpeciesSection
        title={t('garden.guide.walkers')}
        footer={t('garden.guide.walkersHint')}
        speciesIds={WALKING_SPECIES}
      />
      <SpeciesSection
        title={t('garden.guide.fliers')}
        footer={t('garden.guide.fliersHint')}
        speciesIds={WINGED_SPECIES}
      />
      <Section title={t('garden.guide.scenery')}>
        {Object.entries(SCENERY_NOTE_COUNTS).map(([sceneryId, count]) => {
          const hasArrived = hasScenery(sceneryId, noteCount);
          return (
            <Row
              key={sceneryId}
              icon={hasArrived ? Check : Hourglass}
              color={hasArrived ? 'text' : 'textMuted'}
              title={t(`art.scenery.${sceneryId}`)}
              subtitle={
                hasArrived
                  ? t('garden.guide.sceneryArrived')
                  : t('garden.guide.sceneryAt', {count})
              }
            />
          );
        })}
      </Section>
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACING.sm},
  cell: {width: '33.33%', alignItems: 'center', paddingVertical: SPACING.xs},
  wideCell: {width: '50%', paddingHorizontal: SPACING.xs},
  centered: {textAlign: 'center'},
});
