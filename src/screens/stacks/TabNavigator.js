import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sprout from 'lucide-react-native/icons/sprout';
import Users from 'lucide-react-native/icons/users';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from '../../i18n';
import {TYPOGRAPHY, useTheme} from '../../theme';
import {CalendarScreen} from '../calendar/Calendar';
import {useNotificationNavigation} from '../calendar/use_notification_navigation';
import {DecorScreen} from '../decor/Decor';
import {GardenScreen} from '../garden/Garden';
import {SharedGardensScreen} from '../sharing/SharedGardens';
import {useLinkNavigation} from '../sharing/use_link_navigation';
import {renderScreenLayout} from './screen_layout';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

const TABS = [
  {name: 'Garden', component: GardenScreen, Icon: Sprout},
  {name: 'Calendar', component: CalendarScreen, Icon: Calendar},
  {name: 'Shared', component: SharedGardensScreen, Icon: Users},
  {name: 'Decor', component: DecorScreen, Icon: ShoppingBag},
];

export function TabNavigator() {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  // The tabs stay mounted beneath every other screen.
  useNotificationNavigation();
  useLinkNavigation();

  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerTitleAllowFontScaling: false,
        headerTitleStyle: TYPOGRAPHY.heading,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: TYPOGRAPHY.tag,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      {TABS.map(({name, component, Icon}) => {
        const title = t(`common.tabs.${name.toLowerCase()}`);
        return (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title,
              tabBarAccessibilityLabel: title,
              tabBarIcon: ({color}) => <Icon size={24} color={color} />,
            }}
          />
        );
      })}
    </Tab.Navigator>
  );
}
