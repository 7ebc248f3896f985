import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {t} from '../../i18n';
import {useStore} from '../../stores/context';
import {createStylesHook, RADIUS, SPACING, useTheme} from '../../theme';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';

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
  const styles = useStyles();
  const {colors} = useTheme();
  const warning = findWarning(
    useStore().reminderStore,
    requiredNames,
    attemptedNames,
  );
  return (
    warning && (
      <Touchable style={[styles.warning, style]} onPress={warning.onPress}>
        <TriangleAlert size={16} color={colors.danger} />
        <AppText variant="caption" style={styles.message}>
          {warning.message}
        </AppText>
        <ChevronRight size={16} color={colors.text} />
      </Touchable>
    )
  );
});

const useStyles = createStylesHook(colors => ({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.dangerSoft,
  },
  message: {flex: 1, fontWeight: '600'},
}));
