import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {hasScenery} from '../../domain/scenery';
import {useServices, useStore} from '../../stores/context';
import {PlacementSession} from '../../stores/decor/PlacementSession';
import {createStylesHook} from '../../theme';
import {useBackHandler} from '../../utils/use_back_handler';
import {TileMap} from '../garden/tile_map';
import {DragPreview} from './drag_preview';
import {EdgeScroller} from './edge_scroller';
import {ItemTray} from './item_tray';
import {PlacementStatus} from './placement_status';
import {PlacementTile} from './placement_tile';
import {PlacementToolbar} from './placement_toolbar';
import {TileButtons} from './tile_buttons';
import {usePlacementDrag} from './use_placement_drag';

/** The garden while it is being decorated. Every change is saved at once. */
export const PlacementMode = observer(function PlacementMode({camera, garden}) {
  const styles = useStyles();
  const store = useStore();
  const {decorStore, gardenStore} = store;
  const {haptics} = useServices();
  const navigation = useNavigation();
  const [session] = useState(
    () => new PlacementSession({store, haptics, gardenId: garden.id}),
  );
  const mapRef = useRef(null);
  const origin = useSharedValue({x: 0, y: 0});
  const [viewport, setViewport] = useState(useWindowDimensions());
  const {pointer, buildGesture} = usePlacementDrag({
    camera,
    garden,
    origin,
    session,
  });
  const mapProps = {camera, garden, viewport};

  useBackHandler(decorStore.stopPlacing);
  useEffect(
    () => navigation.addListener('blur', () => decorStore.stopPlacing()),
    [decorStore, navigation],
  );

  const renderTile = useCallback(
    tile => <PlacementTile session={session} tile={tile} />,
    [session],
  );

  function measureMap() {
    mapRef.current?.measure((x, y, width, height, pageX, pageY) => {
      origin.set({x: pageX, y: pageY});
      setViewport({width, height});
    });
  }

  return (
    <View style={styles.screen}>
      <View ref={mapRef} style={styles.map} onLayout={measureMap}>
        <TileMap
          camera={camera}
          garden={garden}
          hasFlowers={hasScenery('flowers', gardenStore.countNotes(garden.id))}
          renderTile={renderTile}>
          <TileButtons
            {...mapProps}
            buildGesture={buildGesture}
            session={session}
          />
        </TileMap>
        {!session.isDragging && (
          <PlacementToolbar {...mapProps} session={session} />
        )}
      </View>
      <View>
        <PlacementStatus session={session} />
        <ItemTray buildGesture={buildGesture} session={session} />
      </View>
      {session.isDragging && (
        <View style={styles.dragLayer}>
          <EdgeScroller {...mapProps} pointer={pointer} />
          <DragPreview
            pointer={pointer}
            session={session}
            source={session.dragSource}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  map: {flex: 1},
  // It also keeps a second finger from changing the garden during a drag.
  dragLayer: {position: 'absolute', inset: 0, overflow: 'hidden'},
}));
