import {observer} from 'mobx-react';
import {useCallback, useEffect, useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {PlacementMode} from '../../components/decor/placement_mode';
import {GardenTile} from '../../components/garden/garden_tile';
import {useMapCamera} from '../../components/garden/map_camera';
import {
  NEW_NOTE_BUTTON_SIZE,
  NewNoteButton,
} from '../../components/garden/new_note_button';
import {QuickBar} from '../../components/garden/quick_bar';
import {Sign} from '../../components/garden/sign';
import {TileMap} from '../../components/garden/tile_map';
import {useDayPhase} from '../../components/garden/use_grass';
import {GardenActions} from '../../components/header/garden_actions';
import {GardenSwitcher} from '../../components/header/garden_switcher';
import {hasScenery} from '../../domain/scenery';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {SPACING} from '../../theme';
import {useOpenNote} from '../../utils/use_open_note';
import {useVisitResult} from './use_visit_result';

const GardenView = observer(function GardenView({garden}) {
  const {decorStore, gardenStore, noteStore} = useStore();
  const {haptics} = useServices();
  const camera = useMapCamera();
  const growth = useVisitResult(camera);
  const isNight = useDayPhase() === 'night';
  const openNote = useOpenNote();
  const gardenId = garden.id;
  const noteCount = gardenStore.countNotes(gardenId);

  const renderTile = useCallback(
    tile => (
      <GardenTile
        position={{gardenId, ...tile}}
        isNight={isNight}
        growth={growth}
        onPressNote={openNote}
      />
    ),
    [gardenId, growth, isNight, openNote],
  );

  const startPlacing = useCallback(() => {
    haptics.playTick();
    decorStore.startPlacing();
  }, [decorStore, haptics]);

  if (decorStore.isPlacing) {
    return <PlacementMode camera={camera} garden={garden} />;
  }

  return (
    <View style={styles.screen}>
      <TileMap
        camera={camera}
        garden={garden}
        hasFlowers={hasScenery('flowers', noteCount)}
        renderTile={renderTile}
        onLongPressTile={startPlacing}
      />
      {noteCount === 0 && (
        <Sign isLarge text={t('garden.empty')} style={styles.emptySign} />
      )}
      <View style={styles.quickBar}>
        <QuickBar onPressNote={openNote} />
      </View>
      <NewNoteButton
        onSelectKind={kind => openNote(noteStore.createNote({kind}))}
      />
    </View>
  );
});

export const GardenScreen = observer(function GardenScreen({navigation}) {
  const {gardenStore, searchStore} = useStore();
  const garden = gardenStore.currentGarden;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => <GardenSwitcher />,
      headerRight: () => <GardenActions />,
      headerTitleContainerStyle: styles.headerTitle,
      headerRightContainerStyle: styles.headerRight,
    });
  }, [navigation]);

  // An effect runs after the first frame, so indexing never delays it.
  useEffect(() => searchStore.startIndexing(), [searchStore]);

  return <GardenView key={garden.id} garden={garden} />;
});

const styles = StyleSheet.create({
  screen: {flex: 1},
  headerTitle: {flexGrow: 1, flexShrink: 1, marginRight: 0},
  headerRight: {flexGrow: 0, flexBasis: 'auto'},
  emptySign: {
    position: 'absolute',
    inset: SPACING.xxl,
    justifyContent: 'center',
  },
  quickBar: {
    position: 'absolute',
    left: SPACING.md,
    right: NEW_NOTE_BUTTON_SIZE + 2 * SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
});
