import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {t} from '../../i18n';
import {IconButton} from '../controls/icon_button';

export function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      size={28}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
