import {memo, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {getAppearance} from '../../domain/appearance';
import {hashString} from '../../domain/hash';
import {SPACING} from '../../theme';
import {describeCreature, getNoteName} from '../cells/note_labels';
import {Touchable} from '../controls/touchable';
import {CreatureSprite} from '../sprites/creature_sprite';
import {NameTag} from './name_tag';

const COLUMN_COUNT = 3;
const SPRITE_SIZE = 76;
const ARRIVAL_DURATION_MS = 450;
const ARRIVAL_DISTANCE = 140;

// Each path maps the distance left, from 1 to 0, to a height and a tilt.
function getRunPose(remaining) {
  'worklet';
  const y = -12 * Math.abs(Math.sin(remaining * 3 * Math.PI));
  return {y, degrees: -14 * remaining};
}

function getSwoopPose(remaining) {
  'worklet';
  const y = 36 * Math.sin(remaining * Math.PI) - 130 * remaining ** 2;
  return {y, degrees: -28 * remaining};
}

function getRollPose(remaining) {
  'worklet';
  return {y: 0, degrees: 360 * remaining};
}

function selectPoseFunction({kind, stage}) {
  if (stage === 'egg') {
    return getRollPose;
  }
  return kind === 'list' ? getSwoopPose : getRunPose;
}

/** A search match. Only its picture moves, so it can be tapped at once. */
export const GatheringCreature = memo(function GatheringCreature({
  note,
  onPress,
}) {
  const remaining = useSharedValue(1);
  const side = hashString(note.id) % 2 === 0 ? -1 : 1;
  const getPose = selectPoseFunction(note);

  useEffect(() => {
    remaining.set(
      withTiming(0, {
        duration: ARRIVAL_DURATION_MS,
        easing: Easing.out(Easing.quad),
      }),
    );
  }, [remaining]);

  const arrivalStyle = useAnimatedStyle(() => {
    const {y, degrees} = getPose(remaining.get());
    return {
      opacity: Math.min(1, 4 * (1 - remaining.get())),
      transform: [
        {translateX: side * ARRIVAL_DISTANCE * remaining.get()},
        {translateY: y},
        {rotate: `${side * degrees}deg`},
      ],
    };
  });

  return (
    <Touchable
      aria-label={describeCreature(note)}
      style={styles.cell}
      onPress={() => onPress(note.id)}>
      <Animated.View style={[styles.picture, arrivalStyle]}>
        <CreatureSprite appearance={getAppearance(note)} size={SPRITE_SIZE} />
      </Animated.View>
      <NameTag text={getNoteName(note)} numberOfLines={2} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    width: `${100 / COLUMN_COUNT}%`,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  picture: {pointerEvents: 'none'},
});
