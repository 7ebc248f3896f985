import {useIsFocused} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/controls/app_text';
import {Banner} from '../../components/controls/banner';
import {ProductCard} from '../../components/decor/product_card';
import {CROWN_IDS, PACK_DECORATION_IDS} from '../../domain/decor_items';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {RADIUS, SPACING} from '../../theme';

const SINGLE_COLUMN_FONT_SCALE = 1.5;
const CELL_PADDING = 5;

function ProductGrid({title, itemIds}) {
  const isSingleColumn =
    useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE;
  return (
    <>
      <AppText
        variant="label"
        color="textMuted"
        role="heading"
        style={styles.gridTitle}>
        {title}
      </AppText>
      <View style={styles.grid}>
        {itemIds.map(itemId => (
          <View
            key={itemId}
            style={[styles.cell, isSingleColumn && styles.wideCell]}>
            <ProductCard itemId={itemId} />
          </View>
        ))}
      </View>
    </>
  );
}

export const ShopSection = observer(function ShopSection() {
  const {isForeground, shopStore} = useStore();
  const isVisible = useIsFocused() && isForeground;

  useEffect(() => {
    if (isVisible) {
      shopStore.loadPrices();
    }
  }, [isVisible, shopStore]);

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="heading" role="heading">
          {t('decor.shop.title')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('decor.shop.promise')}
        </AppText>
      </View>
      {shopStore.priceStatus === 'unavailable' && (
        <Banner
          icon={CloudOff}
          message={t('decor.shop.unavailable')}
          actionLabel={t('common.retry')}
          style={styles.banner}
          onAction={() => shopStore.loadPrices()}
        />
      )}
      <ProductGrid title={t('decor.shop.crowns')} itemIds={CROWN_IDS} />
      <ProductGrid
        title={t('decor.shop.packs')}
        itemIds={PACK_DECORATION_IDS}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  heading: {gap: 2, paddingHorizontal: SPACING.xs},
  banner: {borderRadius: RADIUS.md},
  gridTitle: {paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  cell: {width: '50%', flexGrow: 1, padding: CELL_PADDING},
  wideCell: {width: '100%'},
});
