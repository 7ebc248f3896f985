import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {getNoteName} from '../../components/cells/note_labels';
import {Row} from '../../components/cells/row';
import {Section} from '../../components/cells/section';
import {AppText} from '../../components/controls/app_text';
import {Touchable} from '../../components/controls/touchable';
import {GrassBackdrop} from '../../components/decor/grass_backdrop';
import {getItemName} from '../../components/decor/placement_text';
import {useApplyItem} from '../../components/decor/use_apply_item';
import {ItemSprite} from '../../components/sprites/item_sprite';
import {CROWN_IDS, PACK_DECORATION_IDS} from '../../domain/decor_items';
import {PLACEABLE_ITEM_IDS} from '../../domain/placements';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {SPACING} from '../../theme';

const PAID_ITEM_IDS = [...CROWN_IDS, ...PACK_DECORATION_IDS];
const FREE_ITEM_IDS = PLACEABLE_ITEM_IDS.filter(
  itemId => !PAID_ITEM_IDS.includes(itemId),
);

function ItemThumbnail({itemId, style}) {
  return (
    <GrassBackdrop style={style}>
      <ItemSprite itemId={itemId} size={46} />
    </GrassBackdrop>
  );
}

function describeUse(itemId, decorStore) {
  if (!CROWN_IDS.includes(itemId)) {
    return t('decor.owned.stock', {
      stock: decorStore.countStock(itemId),
      placedCount: decorStore.countPlaced(itemId),
    });
  }
  const wearer = decorStore.findWearer(itemId);
  return wearer
    ? t('decor.crowns.wornBy', {name: getNoteName(wearer)})
    : t('decor.crowns.unworn');
}

export const OwnedItemsSection = observer(function OwnedItemsSection() {
  const {decorStore, shopStore} = useStore();
  const applyItem = useApplyItem();
  return (
    <Section title={t('decor.owned.title')}>
      {PAID_ITEM_IDS.filter(shopStore.isOwned).map(itemId => (
        <Row
          key={itemId}
          title={t('decor.owned.name', {
            name: getItemName(itemId),
            count: shopStore.countOwned(itemId),
          })}
          subtitle={describeUse(itemId, decorStore)}
          picture={<ItemThumbnail itemId={itemId} />}
          hasChevron
          onPress={() => applyItem(itemId)}
        />
      ))}
      <AppText variant="caption" color="textMuted" style={styles.caption}>
        {t('decor.owned.free')}
      </AppText>
      <View style={styles.grid}>
        {FREE_ITEM_IDS.map(itemId => (
          <Touchable
            key={itemId}
            aria-label={t('decor.owned.placeItem', {name: getItemName(itemId)})}
            style={styles.cell}
            onPress={() => applyItem(itemId)}>
            <ItemThumbnail itemId={itemId} style={styles.square} />
          </Touchable>
        ))}
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  caption: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
  grid: {flexDirection: 'row', flexWrap: 'wrap', padding: 13, paddingTop: 6},
  cell: {width: '20%', padding: 3},
  square: {aspectRatio: 1},
});
