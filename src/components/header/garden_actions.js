import {useNavigation} from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {SPACING} from '../../theme';
import {IconButton} from '../controls/icon_button';

export function GardenActions() {
  const {navigate} = useNavigation();
  return (
    <View style={styles.actions}>
      <IconButton
        icon={Search}
        label={t('garden.search.title')}
        onPress={() => navigate('WhistleSearch')}
      />
      <IconButton
        icon={List}
        label={t('garden.allNotes')}
        onPress={() => navigate('AllNotes')}
      />
      <IconButton
        icon={Settings2}
        label={t('common.settings')}
        onPress={() => navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', paddingRight: SPACING.xs},
});
