import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {hashString} from '../../domain/hash';
import {isWingedSpecies} from '../../domain/species';
import {
  CreatureSprite,
  EyelidOverlay,
  GroundShadow,
} from '../sprites/creature_sprite';
import {useAnimationClock} from './animation_clock';
import {
  getEggPose,
  getFlierPose,
  getWalkerPose,
  isBlinking,
} from './idle_motion';

// These are drawn in profile, facing left, and turn round to go right.
const PROFILE_SPECIES = ['cat', 'hedgehog', 'turtle', 'snail', 'bee'];

function selectPoseFunction({species, stage}) {
  if (stage === 'egg') {
    return getEggPose;
  }
  return isWingedSpecies(species) ? getFlierPose : getWalkerPose;
}

/** A creature that strolls, hovers or wobbles, out of step by its `seed`. */
export function IdleCreature({appearance, size, seed}) {
  const clock = useAnimationClock();
  const phaseSeconds = (hashString(seed) % 6000) / 100;
  const getPose = selectPoseFunction(appearance);
  const isInProfile = PROFILE_SPECIES.includes(appearance.species);

  const bodyStyle = useAnimatedStyle(() => {
    const {x, y, degrees, stretch, isHeadingRight} = getPose(
      clock.get() + phaseSeconds,
    );
    return {
      transform: [
        {translateX: x * size},
        {translateY: y * size},
        {rotate: `${degrees}deg`},
        {scaleX: isInProfile && isHeadingRight ? -1 : 1},
        {scaleY: stretch},
      ],
    };
  });
  // A clock that has never run leaves every creature's eyes open.
  const eyelidStyle = useAnimatedStyle(() => ({
    opacity: clock.get() > 0 && isBlinking(clock.get() + phaseSeconds) ? 1 : 0,
  }));

  return (
    <View style={styles.creature}>
      <GroundShadow size={size} />
      <Animated.View style={[styles.body, bodyStyle]}>
        <CreatureSprite appearance={appearance} size={size} hasShadow={false} />
        <Animated.View style={[StyleSheet.absoluteFill, eyelidStyle]}>
          <EyelidOverlay appearance={appearance} size={size} />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  creature: {pointerEvents: 'none'},
  body: {position: 'absolute', transformOrigin: '50% 90%'},
});
