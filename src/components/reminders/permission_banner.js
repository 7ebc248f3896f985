import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {RADIUS} from '../../theme';
import {AppText} from '../controls/app_text';
import {Banner} from '../controls/banner';

export function FormBanner(props) {
  return <Banner style={styles.banner} {...props} />;
}

/** The prompt for the permission `name`, shown only while it is refused. */
export const PermissionBanner = observer(function PermissionBanner({name}) {
  const {reminderStore} = useStore();
  const status = reminderStore.permissions[name];
  if (!reminderStore.findRefusedPermission([name])) {
    return null;
  }
  return (
    <>
      <FormBanner
        icon={TriangleAlert}
        isError={name !== 'exactAlarms'}
        message={t(`reminders.permissions.prompts.${name}`)}
        actionLabel={t('reminders.permissions.openSettings')}
        onAction={() => reminderStore.resolvePermission(name)}
      />
      {status !== 'denied' && (
        <AppText variant="caption" color="textMuted">
          {t(`reminders.permissions.statuses.${status}`)}
        </AppText>
      )}
    </>
  );
});

/** What a time reminder still needs, and why, before the system asks. */
export const NotificationStatus = observer(function NotificationStatus() {
  const status = useStore().reminderStore.permissions.notifications;
  if (status === 'undetermined') {
    return (
      <AppText variant="caption" color="textMuted">
        {t('reminders.time.reason')}
      </AppText>
    );
  }
  return (
    <PermissionBanner
      name={status === 'granted' ? 'exactAlarms' : 'notifications'}
    />
  );
});

const styles = StyleSheet.create({banner: {borderRadius: RADIUS.md}});
