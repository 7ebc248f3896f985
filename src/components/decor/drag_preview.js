import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {getAppearance} from '../../domain/appearance';
import {CreatureSprite} from '../sprites/creature_sprite';
import {ItemSprite} from '../sprites/item_sprite';
import {PlacementSprite} from './placement_sprite';

const SIZE = 96;

// The sprite is held above the finger, which would otherwise hide it.
const LIFT = 0.85 * SIZE;

function DraggedSprite({session, source}) {
  if (source.type === 'item') {
    return <ItemSprite itemId={source.itemId} size={SIZE} />;
  }
  const occupant = source.tile && session.getOccupantAt(source.tile);
  if (!occupant) {
    return null;
  }
  return occupant.type === 'note' ? (
    <CreatureSprite appearance={getAppearance(occupant.record)} size={SIZE} />
  ) : (
    <PlacementSprite placement={occupant.record} size={SIZE} />
  );
}

/** Shows what the drag from `source` carries, following `pointer`. */
export function DragPreview({pointer, session, source}) {
  const positionStyle = useAnimatedStyle(() => {
    const {x, y} = pointer.get() ?? {x: 0, y: 0};
    return {
      opacity: pointer.get() ? 1 : 0,
      transform: [
        {translateX: x - SIZE / 2},
        {translateY: y - LIFT},
        {rotate: '-5deg'},
      ],
    };
  });
  return (
    <Animated.View style={[styles.preview, positionStyle]}>
      <DraggedSprite session={session} source={source} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
});
