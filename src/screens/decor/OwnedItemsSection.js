import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {getNoteName} from '../../components/cells/note_text';
import {Row} from '../../components/cells/row';
import {Section} from '../../components/cells/section';
import {AppText} from '../../components/controls/app_text';
import {Button} from '../../components/controls/button';
import {Touchable} from '../../components/controls/touchable';
import {GrassBackdrop} from '../../components/decor/grass_backdrop';
import {getItemName} from '../../components/decor/placement_text';
import {useApplyItem} from '../../components/decor/use_apply_item';
import {ItemSprite} from '../../components/sprites/item_sprite';
import {CROWN_IDS, PACK_DECORATION_IDS} from '../../domain/items';
import {PLACEABLE_ITEM_IDS} from '../../domain/placements';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {SPACING} from '../../theme';

const FREE_ITEM_IDS = PLACEABLE_ITEM_IDS.filter(
  itemId => !PACK_DECORATION_IDS.includes(itemId),
);

function ItemThumbnail({itemId, style}) {
  return (
    <GrassBackdrop style={style}>
      <ItemSprite itemId={itemId} size={46} />
    </GrassBackdrop>
  );
}

const OwnedRow = observer(function OwnedRow({
  itemId,
  subtitle,
  actionKey,
  disabled,
}) {
  const count = useStore().shopStore.countOwned(itemId);
  const applyItem = useApplyItem();
  const name = getItemName(itemId);
  return (
    <Row
      title={t('decor.owned.name', {name, count})}
      subtitle={subtitle}
      numberOfLines={3}
      picture={<ItemThumbnail itemId={itemId} />}
      trailing={
        <Button
          label={t(actionKey)}
          aria-label={t(`${actionKey}Item`, {name})}
          variant="secondary"
          isCompact
          disabled={disabled}
          onPress={() => applyItem(itemId)}
        />
      }
    />
  );
});

const CrownRow = observer(function CrownRow({itemId}) {
  const wearer = useStore().decorStore.findWearer(itemId);
  return (
    <OwnedRow
      itemId={itemId}
      subtitle={
        wearer
          ? t('decor.crowns.wornBy', {name: getNoteName(wearer)})
          : t('decor.crowns.unworn')
      }
      actionKey={wearer ? 'decor.crowns.change' : 'decor.crowns.putOn'}
    />
  );
});

const PackRow = observer(function PackRow({itemId}) {
  const {decorStore} = useStore();
  const stock = decorStore.countStock(itemId);
  const placedCount = decorStore.countPlaced(itemId);
  return (
    <OwnedRow
      itemId={itemId}
      subtitle={t('decor.owned.stock', {stock, placedCount})}
      actionKey="decor.owned.place"
      disabled={stock === 0}
    />
  );
});

export const OwnedItemsSection = observer(function OwnedItemsSection() {
  const {shopStore} = useStore();
  const applyItem = useApplyItem();
  return (
    <Section title={t('decor.owned.title')}>
      {CROWN_IDS.filter(shopStore.isOwned).map(itemId => (
        <CrownRow key={itemId} itemId={itemId} />
      ))}
      {PACK_DECORATION_IDS.filter(shopStore.isOwned).map(itemId => (
        <PackRow key={itemId} itemId={itemId} />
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
