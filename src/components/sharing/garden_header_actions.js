import UserPlus from 'lucide-react-native/icons/user-plus';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {IconButton} from '../controls/icon_button';
import {Menu} from '../controls/menu';
import {showSheet} from '../sheets/show_sheet';
import {useGardenActions} from './use_garden_actions';

export const GardenHeaderActions = observer(function GardenHeaderActions({
  garden,
}) {
  const {sharingStore} = useStore();
  const {enlargeActions, keepActions, deleteAction} = useGardenActions(garden);
  return (
    <View style={styles.actions}>
      {sharingStore.canManage(garden) && (
        <IconButton
          icon={UserPlus}
          label={t('sharing.invite.title')}
          onPress={() => showSheet('invite', {gardenId: garden.id})}
        />
      )}
      <Menu
        label={t('sharing.garden.options')}
        actions={[...keepActions, ...enlargeActions, deleteAction]}
      />
    </View>
  );
});

const styles = StyleSheet.create({actions: {flexDirection: 'row'}});
