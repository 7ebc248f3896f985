import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {AccessibilityInfo, View} from 'react-native';
import {clamp, withTiming} from 'react-native-reanimated';
import {PHOTO_FRAME_ITEM_ID} from '../../domain/decor_items';
import {DIRECTION_VECTORS} from '../../domain/tiles';
import {t} from '../../i18n';
import {createStylesHook, FLOATING_SHADOW, RADIUS, SPACING} from '../../theme';
import {IconButton} from '../controls/icon_button';
import {
  getMaxOffsets,
  MIN_OFFSET,
  scrollToTile,
  TILE_SIZE,
} from '../garden/map_camera';
import {getItemName} from './placement_text';

const MOVE_ICONS = {
  left: ArrowLeft,
  up: ArrowUp,
  down: ArrowDown,
  right: ArrowRight,
};
const SCROLL_ICONS = {
  left: ChevronLeft,
  up: ChevronUp,
  down: ChevronDown,
  right: ChevronRight,
};

const SCROLL_STEP = 3 * TILE_SIZE;

function scrollOffset(offset, distance, maxOffset) {
  offset.set(withTiming(clamp(offset.get() + distance, MIN_OFFSET, maxOffset)));
}

function DirectionButtons({icons, labelKey, onPress}) {
  return Object.entries(icons).map(([direction, icon]) => (
    <IconButton
      key={direction}
      icon={icon}
      label={t(`${labelKey}.${direction}`)}
      onPress={() => onPress(direction)}
    />
  ));
}

function PlacementButtons({placement, session}) {
  const styles = useStyles();
  const {itemId, photoUri} = placement;

  function rotateSelection() {
    session.rotateSelection();
    const {rotation} = session.selectedOccupant.record;
    AccessibilityInfo.announceForAccessibility(
      t('decor.placement.results.rotated', {rotation}),
    );
  }

  function removeSelection() {
    session.removeSelection();
    AccessibilityInfo.announceForAccessibility(
      t('decor.placement.results.removed', {name: getItemName(itemId)}),
    );
  }

  return (
    <>
      <View style={styles.divider} />
      {itemId === PHOTO_FRAME_ITEM_ID && (
        <IconButton
          icon={ImagePlus}
          label={t(photoUri ? 'decor.frames.change' : 'decor.frames.choose')}
          color={photoUri ? 'text' : 'onAccent'}
          style={!photoUri && styles.suggested}
          onPress={session.choosePhoto}
        />
      )}
      <IconButton
        icon={RotateCw}
        label={t('decor.placement.rotate')}
        onPress={rotateSelection}
      />
      <IconButton
        icon={Trash}
        color="danger"
        label={t('decor.placement.remove')}
        onPress={removeSelection}
      />
    </>
  );
}

/** Buttons for all that a drag does: they move the selection, or else the map. */
export const PlacementToolbar = observer(function PlacementToolbar({
  camera,
  garden,
  session,
  viewport,
}) {
  const styles = useStyles();
  const occupant = session.selectedOccupant;

  function moveSelection(direction) {
    session.stepSelection(direction);
    scrollToTile(camera, garden, session.selectedTile);
  }

  function scrollMap(direction) {
    const {x, y} = DIRECTION_VECTORS[direction];
    const {maxOffsetX, maxOffsetY} = getMaxOffsets(garden, viewport);
    scrollOffset(camera.offsetX, x * SCROLL_STEP, maxOffsetX);
    scrollOffset(camera.offsetY, y * SCROLL_STEP, maxOffsetY);
  }

  return (
    <View role="toolbar" style={styles.toolbar}>
      {occupant ? (
        <DirectionButtons
          icons={MOVE_ICONS}
          labelKey="decor.placement.move"
          onPress={moveSelection}
        />
      ) : (
        <DirectionButtons
          icons={SCROLL_ICONS}
          labelKey="decor.placement.scroll"
          onPress={scrollMap}
        />
      )}
      {occupant?.type === 'placement' && (
        <PlacementButtons placement={occupant.record} session={session} />
      )}
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  toolbar: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  divider: {width: 1, height: 24, backgroundColor: colors.border},
  suggested: {
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
