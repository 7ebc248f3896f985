import Check from 'lucide-react-native/icons/check';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {CROWN_IDS} from '../../domain/decor_items';
import {PACK_SIZE} from '../../domain/products';
import {t} from '../../i18n';
import {useServices, useStore} from '../../stores/context';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useTheme,
} from '../../theme';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {CreatureSprite} from '../sprites/creature_sprite';
import {ItemSprite} from '../sprites/item_sprite';
import {Bounce} from './bounce';
import {GrassBackdrop} from './grass_backdrop';
import {getItemName} from './placement_text';
import {useApplyItem} from './use_apply_item';

const PREVIEW_SPECIES = {
  gold_crown: 'bear',
  flower_crown: 'rabbit',
  star_crown: 'chick',
};

function ProductPreview({itemId, ownedCount}) {
  const styles = useStyles();
  const isCrown = CROWN_IDS.includes(itemId);
  const appearance = {
    species: PREVIEW_SPECIES[itemId],
    stage: 'grown',
    palette: 0,
    outfitId: itemId,
  };
  return (
    <GrassBackdrop aria-hidden style={styles.preview}>
      <Bounce trigger={ownedCount}>
        {isCrown ? (
          <CreatureSprite appearance={appearance} size={104} />
        ) : (
          <ItemSprite itemId={itemId} size={92} />
        )}
      </Bounce>
      {!isCrown && (
        <AppText variant="label" style={styles.packSize}>
          ×{PACK_SIZE}
        </AppText>
      )}
    </GrassBackdrop>
  );
}

function describeOffer(itemId, offer, ownedCount) {
  if (offer?.isPending) {
    return t('decor.shop.pending');
  }
  if (CROWN_IDS.includes(itemId)) {
    return t('decor.shop.crownDetails');
  }
  if (!offer) {
    return t('decor.shop.allPacksOwned', {ownedCount});
  }
  return t(
    ownedCount > 0 ? 'decor.shop.packDetailsOwned' : 'decor.shop.packDetails',
    {
      count: PACK_SIZE,
      ownedCount,
    },
  );
}

function OwnedLabel() {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.owned}>
      <Check size={18} strokeWidth={3} color={colors.success} />
      <AppText variant="label" color="success">
        {t('decor.shop.owned')}
      </AppText>
    </View>
  );
}

const BuyButton = observer(function BuyButton({offer}) {
  const {shopStore, toastStore} = useStore();
  const {dialogs, haptics} = useServices();
  const applyItem = useApplyItem();
  const {itemId, localizedPrice: price} = offer;
  const name = getItemName(itemId);

  async function purchaseItem() {
    const result = await shopStore.purchaseItem(itemId);
    if (result === 'purchased') {
      haptics.playTick();
      toastStore.showToast({
        message: t('decor.shop.purchased', {name}),
        actionLabel: t(
          CROWN_IDS.includes(itemId)
            ? 'decor.crowns.putOn'
            : 'decor.owned.place',
        ),
        onAction: () => applyItem(itemId),
      });
    } else if (result !== 'cancelled') {
      dialogs.showMessage({
        title: t(`decor.shop.${result}Title`),
        message: t(`decor.shop.${result}Message`),
      });
    }
  }

  if (price === null) {
    const isLoading = shopStore.priceStatus === 'loading';
    return (
      <Button
        label={t(isLoading ? 'common.loading' : 'decor.shop.notOnSale')}
        variant="secondary"
        isCompact
        isBusy={isLoading}
        disabled
      />
    );
  }
  return (
    <Button
      label={price}
      aria-label={t('decor.shop.buy', {name, price})}
      variant={offer.isPending ? 'secondary' : 'primary'}
      isCompact
      isBusy={shopStore.purchasingItemId === itemId}
      disabled={shopStore.isBusy}
      onPress={purchaseItem}
    />
  );
});

/** A crown or a pack in the shop, with its preview and the store's price. */
export const ProductCard = observer(function ProductCard({itemId}) {
  const styles = useStyles();
  const {shopStore} = useStore();
  const offer = shopStore.findOffer(itemId);
  const ownedCount = shopStore.countOwned(itemId);
  return (
    <View style={styles.card}>
      <ProductPreview itemId={itemId} ownedCount={ownedCount} />
      <View style={styles.texts}>
        <AppText variant="label">{getItemName(itemId)}</AppText>
        <AppText
          variant="caption"
          color={offer?.isPending ? 'accentText' : 'textMuted'}>
          {describeOffer(itemId, offer, ownedCount)}
        </AppText>
      </View>
      {offer ? <BuyButton offer={offer} /> : <OwnedLabel />}
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  card: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  preview: {height: 112},
  packSize: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.card,
  },
  texts: {flexGrow: 1, gap: 2, paddingHorizontal: SPACING.xs},
  owned: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
}));
