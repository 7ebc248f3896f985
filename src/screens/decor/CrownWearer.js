import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {NoteRow} from '../../components/cells/note_row';
import {
  describeCreature,
  getNoteName,
} from '../../components/cells/note_labels';
import {Section} from '../../components/cells/section';
import {AppText} from '../../components/controls/app_text';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/controls/empty_state';
import {ItemSprite} from '../../components/sprites/item_sprite';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {SPACING} from '../../theme';

const ListHeader = observer(function ListHeader({crownId}) {
  const {decorStore} = useStore();
  const wearer = decorStore.findWearer(crownId);
  return (
    <View style={styles.header}>
      {wearer && (
        <Section title={t('decor.crowns.wearing')}>
          <NoteRow
            note={wearer}
            trailing={
              <Button
                label={t('decor.crowns.takeOff')}
                variant="secondary"
                isCompact
                onPress={() => decorStore.unequipCrown(crownId)}
              />
            }
          />
        </Section>
      )}
      <AppText color="textMuted">{t('decor.crowns.question')}</AppText>
    </View>
  );
});

/** Every creature, previewed in one crown; a tap gives it the crown. */
export const CrownWearerScreen = observer(function CrownWearerScreen({
  navigation,
  route,
}) {
  const {crownId} = route.params;
  const {decorStore, noteStore, toastStore} = useStore();
  const {haptics} = useServices();
  const insets = useSafeAreaInsets();

  function selectWearer(note) {
    decorStore.equipCrown(note.id, crownId);
    haptics.playTick();
    toastStore.showToast({
      message: t('decor.crowns.crowned', {name: getNoteName(note)}),
    });
    navigation.goBack();
  }

  function renderNote({item: note}) {
    return (
      <NoteRow
        note={{...note, outfitId: crownId}}
        aria-label={describeCreature(note)}
        onPress={() => selectWearer(note)}
      />
    );
  }

  if (noteStore.activeNotes.length === 0) {
    return (
      <EmptyState
        picture={<ItemSprite itemId={crownId} size={112} />}
        title={t('decor.crowns.noCreatures')}
        message={t('decor.crowns.noCreaturesHint')}>
        <Button
          label={t('decor.crowns.goToGarden')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Garden'})}
        />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={noteStore.activeNotes}
      keyExtractor={note => note.id}
      renderItem={renderNote}
      ListHeaderComponent={<ListHeader crownId={crownId} />}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingBottom: insets.bottom}}
    />
  );
});

const styles = StyleSheet.create({
  header: {gap: SPACING.lg, padding: SPACING.lg},
});
