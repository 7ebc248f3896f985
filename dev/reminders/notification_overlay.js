import Footprints from 'lucide-react-native/icons/footprints';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {AppText} from '../../src/components/controls/app_text';
import {IconButton} from '../../src/components/controls/icon_button';
import {Touchable} from '../../src/components/controls/touchable';
import {
  createStylesHook,
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useTheme,
} from '../../src/theme';
import {MenuView} from '../menu_view';

function NotificationBanner({notification, notifier}) {
  const styles = useStyles();
  return (
    <View testID="notification" role="alert" style={styles.banner}>
      <Touchable
        style={styles.bannerContent}
        onPress={() => notifier.pressNotification(notification)}>
        <AppText variant="bodyStrong" color="onToast">
          {notification.title}
        </AppText>
        <AppText variant="caption" color="onToast">
          {notification.body}
        </AppText>
      </Touchable>
      <IconButton
        icon={X}
        label="Dismiss notification"
        color="onToast"
        onPress={() => notifier.dismissNotification(notification)}
      />
    </View>
  );
}

/** Stands in for the system's banners, and for walking to a place. */
export const NotificationOverlay = observer(function NotificationOverlay({
  services: {notifier},
  loadStore,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [notification] = notifier.displayed.slice(-1);
  const arrivalActions = notifier.regions.map(place => ({
    title: `Arrive at ${place.label}`,
    onPress: async () => (await loadStore()).placeStore.notifyArrival(place.id),
  }));
  return (
    <>
      {arrivalActions.length > 0 && (
        <View style={styles.arrivalMenu}>
          <MenuView
            label="Simulate arriving"
            actions={arrivalActions}
            style={styles.arrivalButton}>
            <Footprints size={20} color={colors.onToast} />
          </MenuView>
        </View>
      )}
      {notification && (
        <NotificationBanner notification={notification} notifier={notifier} />
      )}
    </>
  );
});

const useStyles = createStylesHook(colors => ({
  banner: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.toast,
    boxShadow: FLOATING_SHADOW,
  },
  bannerContent: {flex: 1, gap: 2, padding: SPACING.md},
  arrivalMenu: {position: 'absolute', left: 0, bottom: 200},
  arrivalButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
    backgroundColor: colors.toast,
  },
}));
