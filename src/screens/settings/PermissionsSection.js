import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {Row} from '../../components/cells/row';
import {Section} from '../../components/cells/section';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';

const ICONS = {notifications: Bell, exactAlarms: AlarmClock, location: MapPin};

function PermissionRow({name, status, onPress}) {
  const title = t(`reminders.permissions.names.${name}`);
  const subtitle =
    name === 'exactAlarms' && status === 'denied'
      ? t('reminders.permissions.inexact')
      : t(`reminders.permissions.statuses.${status}`);
  return (
    <Row
      icon={ICONS[name]}
      title={title}
      subtitle={subtitle}
      aria-label={`${title}, ${subtitle}`}
      hasChevron
      onPress={onPress}
    />
  );
}

export const PermissionsSection = observer(function PermissionsSection() {
  const {reminderStore} = useStore();
  const entries = Object.entries(reminderStore.permissions).filter(
    ([, status]) => status !== null && status !== 'unavailable',
  );
  return (
    <Section
      title={t('reminders.permissions.title')}
      footer={t('reminders.permissions.footer')}>
      {entries.map(([name, status]) => (
        <PermissionRow
          key={name}
          name={name}
          status={status}
          onPress={() => reminderStore.resolvePermission(name)}
        />
      ))}
      {reminderStore.hasReconcileError && (
        <Row
          icon={TriangleAlert}
          title={t('reminders.scheduleError')}
          color="danger"
          onPress={() => reminderStore.reconcile()}
        />
      )}
    </Section>
  );
});
