import {useNavigation} from '@react-navigation/native';
import {t} from '../../i18n';
import {Button} from '../controls/button';

export function GardenButton() {
  const navigation = useNavigation();
  return (
    <Button
      label={t('backup.showGarden')}
      onPress={() => navigation.popTo('Tabs', {screen: 'Garden'})}
    />
  );
}
