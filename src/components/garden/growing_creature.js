import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  CreatureSprite,
  EggShell,
  GroundShadow,
} from '../sprites/creature_sprite';
import {SparkleSprite} from '../sprites/scenery_sprites';

export const GROWTH_DURATION_MS = 1700;

const SPARKLE_SIZE = 16;
const SPARKLE_DIRECTIONS = [
  [-0.6, -0.1],
  [-0.35, -0.55],
  [0.3, -0.6],
  [0.62, -0.15],
];

// Each track is `[progress values, output values]`. The old form shakes until
// 0.45, when the new one springs out. Offsets are fractions of the sprite.
const PREVIOUS_TRACKS = {
  opacity: [
    [0.44, 0.45],
    [1, 0],
  ],
  degrees: [
    [0.1, 0.17, 0.24, 0.3, 0.35, 0.4, 0.44],
    [0, -9, 9, -13, 13, -13, 0],
  ],
};
const CURRENT_TRACKS = {
  opacity: [
    [0.44, 0.45],
    [0, 1],
  ],
  y: [
    [0.45, 0.58, 0.72],
    [0, -0.25, 0],
  ],
  scale: [
    [0.45, 0.58, 0.72, 0.8],
    [0.6, 1.2, 0.92, 1],
  ],
};
const SHELL_TRACKS = {
  top: {
    opacity: [
      [0.44, 0.45, 0.7, 0.85],
      [0, 1, 1, 0],
    ],
    x: [
      [0.45, 0.85],
      [0, 0.5],
    ],
    y: [
      [0.45, 0.62, 0.85],
      [0, -0.6, -0.4],
    ],
    degrees: [
      [0.45, 0.85],
      [0, 50],
    ],
  },
  bottom: {
    opacity: [
      [0.44, 0.45, 0.62, 0.75],
      [0, 1, 1, 0],
    ],
  },
};

function buildSparkleTracks([x, y]) {
  return {
    opacity: [
      [0.44, 0.5, 0.85, 1],
      [0, 1, 1, 0],
    ],
    x: [
      [0.45, 0.75],
      [0, x],
    ],
    y: [
      [0.45, 0.75],
      [0, y],
    ],
  };
}

function sampleTrack(track, progress, defaultValue) {
  'worklet';
  return track
    ? interpolate(progress, track[0], track[1], 'clamp')
    : defaultValue;
}

function Layer({tracks, progress, size, children}) {
  const style = useAnimatedStyle(() => ({
    opacity: sampleTrack(tracks.opacity, progress.get(), 1),
    transform: [
      {translateX: sampleTrack(tracks.x, progress.get(), 0) * size},
      {translateY: sampleTrack(tracks.y, progress.get(), 0) * size},
      {rotate: `${sampleTrack(tracks.degrees, progress.get(), 0)}deg`},
      {scale: sampleTrack(tracks.scale, progress.get(), 1)},
    ],
  }));
  return (
    <Animated.View style={[styles.layer, style]}>{children}</Animated.View>
  );
}

/** Plays a creature's hatching or growing from `previousStage`, once. */
export function GrowingCreature({appearance, previousStage, size}) {
  const progress = useSharedValue(0);
  const layerProps = {progress, size};

  useEffect(() => {
    progress.set(
      withTiming(1, {duration: GROWTH_DURATION_MS, easing: Easing.linear}),
    );
  }, [progress]);

  return (
    <View style={styles.creature}>
      <GroundShadow size={size} />
      <Layer tracks={PREVIOUS_TRACKS} {...layerProps}>
        <CreatureSprite
          appearance={{...appearance, stage: previousStage}}
          size={size}
          hasShadow={false}
        />
      </Layer>
      <Layer tracks={CURRENT_TRACKS} {...layerProps}>
        <CreatureSprite appearance={appearance} size={size} hasShadow={false} />
      </Layer>
      {previousStage === 'egg' &&
        Object.entries(SHELL_TRACKS).map(([half, tracks]) => (
          <Layer key={half} tracks={tracks} {...layerProps}>
            <EggShell half={half} palette={appearance.palette} size={size} />
          </Layer>
        ))}
      {SPARKLE_DIRECTIONS.map(buildSparkleTracks).map((tracks, index) => (
        <Layer key={index} tracks={tracks} {...layerProps}>
          <SparkleSprite size={SPARKLE_SIZE} />
        </Layer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  creature: {pointerEvents: 'none'},
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    transformOrigin: '50% 90%',
  },
});
