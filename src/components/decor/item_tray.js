import {useNavigation} from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {observer} from 'mobx-react';
import {useMemo, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  FENCE_ITEM_ID,
  FREE_DECORATION_IDS,
  PACK_DECORATION_IDS,
  PHOTO_FRAME_ITEM_ID,
} from '../../domain/decor_items';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {createStylesHook, DISABLED_OPACITY, RADIUS, SPACING} from '../../theme';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {Touchable} from '../controls/touchable';
import {ItemSprite} from '../sprites/item_sprite';
import {GrassBackdrop} from './grass_backdrop';
import {getItemName} from './placement_text';

const SPRITE_SIZE = 54;

// A finger that goes up takes the item; one that goes sideways scrolls the tray.
const LIFT_DISTANCE = 8;

const TrayItem = observer(function TrayItem({
  buildGesture,
  itemId,
  session,
  onLayout,
}) {
  const styles = useStyles();
  const count = useStore().decorStore.countStock(itemId);
  const isLimited = Number.isFinite(count);
  const isSelected = session.selectedItemId === itemId;
  const name = getItemName(itemId);
  const gesture = useMemo(
    () => buildGesture({type: 'item', itemId}).activeOffsetY(-LIFT_DISTANCE),
    [buildGesture, itemId],
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        isLimited ? t('decor.placement.trayItem', {name, count}) : name
      }
      style={[styles.item, isSelected && styles.selected]}
      onLayout={onLayout}
      onPress={() => session.toggleItem(itemId)}>
      <GestureDetector gesture={gesture} touchAction="pan-x">
        <GrassBackdrop style={count === 0 && styles.depleted}>
          <ItemSprite itemId={itemId} size={SPRITE_SIZE} />
        </GrassBackdrop>
      </GestureDetector>
      {isLimited && (
        <AppText variant="tag" color="onAccent" style={styles.badge}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
});

/** Everything the user can place: drag an item out, or tap to select it. */
export const ItemTray = observer(function ItemTray({buildGesture, session}) {
  const styles = useStyles();
  const {decorStore, shopStore} = useStore();
  const {navigate} = useNavigation();
  const scrollRef = useRef(null);
  const itemIds = [
    FENCE_ITEM_ID,
    PHOTO_FRAME_ITEM_ID,
    ...PACK_DECORATION_IDS.filter(shopStore.isOwned),
    ...FREE_DECORATION_IDS,
  ];

  function scrollToItem({nativeEvent}) {
    const x = Math.max(0, nativeEvent.layout.x - 3 * SPRITE_SIZE);
    scrollRef.current?.scrollTo({x, animated: false});
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}>
      <View
        role="radiogroup"
        aria-label={t('decor.placement.tray')}
        style={styles.items}>
        {itemIds.map(itemId => (
          <TrayItem
            key={itemId}
            buildGesture={buildGesture}
            itemId={itemId}
            session={session}
            onLayout={
              itemId === decorStore.initialItemId ? scrollToItem : undefined
            }
          />
        ))}
      </View>
      <Button
        label={t('decor.shop.title')}
        icon={ShoppingBag}
        variant="secondary"
        isCompact
        onPress={() => navigate('Decor')}
      />
    </ScrollView>
  );
});

const useStyles = createStylesHook(colors => ({
  content: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  items: {flexDirection: 'row'},
  item: {
    padding: 2,
    borderRadius: RADIUS.md,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  selected: {borderColor: colors.accent},
  depleted: {opacity: DISABLED_OPACITY},
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    overflow: 'hidden',
    padding: 3,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.accent,
    textAlign: 'center',
    pointerEvents: 'none',
  },
}));
