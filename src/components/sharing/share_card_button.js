import Share from 'lucide-react-native/icons/share';
import {memo} from 'react';
import {t} from '../../i18n';
import {IconButton} from '../controls/icon_button';
import {showSheet} from '../sheets/show_sheet';

export const ShareCardButton = memo(function ShareCardButton({noteId}) {
  return (
    <IconButton
      icon={Share}
      label={t('sharing.card.share')}
      onPress={() => showSheet('shareCard', {noteId})}
    />
  );
});
