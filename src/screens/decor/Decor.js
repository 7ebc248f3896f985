import {useLayoutEffect} from 'react';
import {ScrollScreen} from '../../components/controls/scroll_screen';
import {t} from '../../i18n';
import {OwnedItemsSection} from './OwnedItemsSection';
import {PhotoFramesSection} from './PhotoFramesSection';
import {RestoreSection} from './RestoreSection';
import {ShopSection} from './ShopSection';

export function DecorScreen({navigation}) {
  useLayoutEffect(() => {
    navigation.setOptions({headerTitle: t('decor.title')});
  }, [navigation]);

  // A purchase adds a row above the shop, which must not move its buttons.
  return (
    <ScrollScreen maintainVisibleContentPosition={{minIndexForVisible: 0}}>
      <OwnedItemsSection />
      <PhotoFramesSection />
      <ShopSection />
      <RestoreSection />
    </ScrollScreen>
  );
}
