import {observer} from 'mobx-react';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {WarningButton} from './form_parts';

function findWarning(reminderStore, requiredNames, attemptedNames) {
  const name =
    reminderStore.findMissingPermission(requiredNames) ??
    reminderStore.findRefusedPermission(attemptedNames);
  if (name) {
    const group =
      reminderStore.permissions[name] === 'undetermined'
        ? 'requests'
        : 'prompts';
    return {
      message: t(`reminders.permissions.${group}.${name}`),
      onPress: () => reminderStore.resolvePermission(name),
    };
  }
  if (requiredNames.length > 0 && reminderStore.hasReconcileError) {
    return {
      message: t('reminders.scheduleError'),
      onPress: () => reminderStore.reconcile(),
    };
  }
  return null;
}

/**
 * Says why reminders cannot fire, and fixes it on a tap. `requiredNames` are
 * the permissions that they need, `attemptedNames` those of one left unset.
 */
export const ScheduleWarning = observer(function ScheduleWarning({
  requiredNames,
  attemptedNames = [],
  style,
}) {
  const warning = findWarning(
    useStore().reminderStore,
    requiredNames,
    attemptedNames,
  );
  return warning && <WarningButton isError style={style} {...warning} />;
});
