import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {Row} from '../cells/row';
import {Section} from '../cells/section';
import {IconButton} from '../controls/icon_button';

const MAX_OFFER_COUNT = 5;

/** Often-bought items that are not staples yet, to accept or decline. */
export const StapleOffers = observer(function StapleOffers() {
  const {stapleStore} = useStore();
  if (stapleStore.offers.length === 0) {
    return null;
  }
  return (
    <Section title={t('editor.staples.offersTitle')}>
      {stapleStore.offers.slice(0, MAX_OFFER_COUNT).map(({id, text}) => (
        <Row
          key={id}
          icon={Star}
          title={text}
          subtitle={t('editor.list.saveAsStaple')}
          aria-label={t('editor.staples.acceptOffer', {text})}
          onPress={() => stapleStore.saveStaple(text)}
          trailing={
            <IconButton
              icon={X}
              size={20}
              color="textMuted"
              label={t('editor.staples.declineOffer', {text})}
              onPress={() => stapleStore.declineOffer(text)}
            />
          }
        />
      ))}
    </Section>
  );
});
