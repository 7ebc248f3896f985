import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {ART_COLORS} from '../../theme/colors';
import {ButterflySprite} from '../sprites/scenery_sprites';
import {useAnimationClock} from './animation_clock';
import {TILE_SIZE} from './map_camera';

/** A butterfly or firefly that circles its tile. `variant` is any integer. */
export function AmbientInsect({isFirefly, variant}) {
  const clock = useAnimationClock();
  const style = useAnimatedStyle(() => {
    const seconds = clock.get() + (variant % 97);
    return {
      opacity: isFirefly ? 0.65 + 0.35 * Math.sin(1.7 * seconds) : 1,
      transform: [
        {translateX: 0.45 * TILE_SIZE * Math.sin(0.45 * seconds)},
        {translateY: 0.3 * TILE_SIZE * Math.sin(0.8 * seconds)},
        {scaleX: isFirefly ? 1 : 0.8 + 0.2 * Math.sin(13 * seconds)},
      ],
    };
  });
  return (
    <Animated.View style={[styles.insect, style]}>
      {isFirefly ? (
        <View style={styles.firefly} />
      ) : (
        <ButterflySprite size={20} variant={variant % 3} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  insect: {
    position: 'absolute',
    left: 0.4 * TILE_SIZE,
    top: 0.4 * TILE_SIZE,
    pointerEvents: 'none',
  },
  firefly: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: ART_COLORS.firefly,
    boxShadow: `0 0 10px 3px ${ART_COLORS.firefly}`,
  },
});
