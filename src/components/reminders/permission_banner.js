import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {AppText} from '../controls/app_text';
import {InlineBanner} from '../controls/banner';
import {WarningButton} from './form_parts';

/** The prompt for the permission `name`, shown only while it is refused. */
export const PermissionBanner = observer(function PermissionBanner({name}) {
  const {reminderStore} = useStore();
  const status = reminderStore.permissions[name];
  if (!reminderStore.findRefusedPermission([name])) {
    return null;
  }
  return (
    <>
      <InlineBanner
        icon={TriangleAlert}
        isError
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
  const {reminderStore} = useStore();
  const {notifications, exactAlarms} = reminderStore.permissions;
  if (notifications === 'undetermined') {
    return (
      <AppText variant="caption" color="textMuted">
        {t('reminders.time.reason')}
      </AppText>
    );
  }
  if (notifications === 'granted' && exactAlarms === 'denied') {
    return (
      <WarningButton
        message={t('reminders.permissions.prompts.exactAlarms')}
        onPress={() => reminderStore.resolvePermission('exactAlarms')}
      />
    );
  }
  return <PermissionBanner name="notifications" />;
});
