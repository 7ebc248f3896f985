import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import {useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {FULL_TILT_DISTANCE} from '../../domain/stick_tilt';
import {t} from '../../i18n';
import {useServices} from '../../stores/context';
import {createStylesHook, MIN_TOUCH_SIZE, RADIUS, useTheme} from '../../theme';
import {ART_COLORS} from '../../theme/colors';
import {useFieldTracker} from './FieldTracker';
import {StickController} from './StickController';
import {useStickAccessibility} from './use_stick_accessibility';

const KNOB_SIZE = 36;
const KNOB_TRAVEL = {x: 34, y: 10};

function getKnobOffset(translation, travel) {
  return clamp(translation / FULL_TILT_DISTANCE, -1, 1) * travel;
}

/** A joystick for the caret of whichever field has focus. */
export function CursorStick() {
  const styles = useStyles();
  const {colors} = useTheme();
  const {haptics} = useServices();
  const tracker = useFieldTracker();
  const accessibilityProps = useStickAccessibility();
  const [isSelecting, setIsSelecting] = useState(false);
  const knobX = useSharedValue(0);
  const knobY = useSharedValue(0);
  const [controller] = useState(
    () =>
      new StickController({
        activateField: () => tracker.activateField(),
        onSelectingChange: setIsSelecting,
      }),
  );

  useEffect(() => () => controller.cancelStep(), [controller]);

  useEffect(() => {
    if (isSelecting) {
      haptics.playTick();
    }
  }, [haptics, isSelecting]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('cursor-stick')
        .runOnJS(true)
        .minDistance(0)
        .onBegin(() => controller.startTouch())
        .onUpdate(({translationX, translationY}) => {
          knobX.set(getKnobOffset(translationX, KNOB_TRAVEL.x));
          knobY.set(getKnobOffset(translationY, KNOB_TRAVEL.y));
          controller.moveTouch(translationX, translationY);
        })
        .onFinalize(() => {
          knobX.set(withSpring(0));
          knobY.set(withSpring(0));
          controller.endTouch();
        }),
    [controller, knobX, knobY],
  );

  const knobStyle = useAnimatedStyle(() => ({
    transform: [{translateX: knobX.get()}, {translateY: knobY.get()}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('editor.stick.label')}
        style={[styles.track, isSelecting && styles.selectingTrack]}
        {...accessibilityProps}>
        <ChevronLeft size={16} color={colors.textMuted} />
        <Animated.View style={[styles.knob, knobStyle]}>
          {isSelecting && <TextCursor size={18} color={colors.onAccent} />}
        </Animated.View>
        <ChevronRight size={16} color={colors.textMuted} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    width: 112,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.field,
  },
  selectingTrack: {backgroundColor: colors.accentSoft},
  knob: {
    zIndex: 1,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: ART_COLORS.outline,
    backgroundColor: colors.accent,
  },
}));
