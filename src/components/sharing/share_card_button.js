import Share from 'lucide-react-native/icons/share';
import {memo} from 'react';
import {Keyboard} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {t} from '../../i18n';
import {IconButton} from '../controls/icon_button';

export const ShareCardButton = memo(function ShareCardButton({noteId}) {
  function showSheet() {
    Keyboard.dismiss();
    SheetManager.show('shareCard', {payload: {noteId}});
  }
  return (
    <IconButton
      icon={Share}
      label={t('sharing.card.share')}
      onPress={showSheet}
    />
  );
});
