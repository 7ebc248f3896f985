import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {BackButton} from '../../components/header/back_button';
import {t} from '../../i18n';
import {TYPOGRAPHY, useTheme} from '../../theme';
import {BACKUP_ROUTES} from '../backup/routes';
import {CALENDAR_ROUTES} from '../calendar/routes';
import {DECOR_ROUTES} from '../decor/routes';
import {EDITOR_ROUTES} from '../editor/routes';
import {GARDEN_ROUTES} from '../garden/routes';
import {SettingsScreen} from '../settings/Settings';
import {SHARING_ROUTES} from '../sharing/routes';
import {renderScreenLayout} from './screen_layout';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

// Each route holds the props of a Stack.Screen.
const ROUTES = [
  ...GARDEN_ROUTES,
  ...EDITOR_ROUTES,
  ...CALENDAR_ROUTES,
  ...SHARING_ROUTES,
  ...DECOR_ROUTES,
  ...BACKUP_ROUTES,
  {
    name: 'Settings',
    component: SettingsScreen,
    options: () => ({title: t('common.settings')}),
  },
];

// A second tap can reach a screen that is already closing, and its `goBack`
// would close the screen beneath it.
function ignoreRepeatedBack(router) {
  return {
    getStateForAction(state, action, options) {
      const isFromClosedScreen =
        action.type === 'GO_BACK' &&
        action.source !== undefined &&
        !state.routes.some(route => route.key === action.source);
      return isFromClosedScreen
        ? state
        : router.getStateForAction(state, action, options);
    },
  };
}

export function RootStack() {
  const {colors} = useTheme();
  return (
    <Stack.Navigator UNSTABLE_router={ignoreRepeatedBack}>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{headerShown: false}}
      />
      <Stack.Group
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerLeft: () => <BackButton />,
          headerBackVisible: false,
          headerShadowVisible: false,
          headerTintColor: colors.text,
          headerTitleAlign: 'center',
          headerTitleStyle: TYPOGRAPHY.bodyStrong,
        }}>
        {ROUTES.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
