import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {StatusBar} from 'react-native';
import {SheetProvider} from 'react-native-actions-sheet';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from '../components/controls/toast_host';
import '../components/sheets/sheets';
import {useTheme} from '../theme';
import {ErrorBoundary} from './errors/ErrorBoundary';
import {RootStack} from './stacks/RootStack';
import {StoreProvider} from './StoreProvider';

function buildNavigationTheme({isDark, colors}) {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accentText,
      background: colors.groupedBackground,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}

export function App({loadStore}) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar
            barStyle={theme.isDark ? 'light-content' : 'dark-content'}
          />
          <ErrorBoundary>
            <StoreProvider loadStore={loadStore}>
              <NavigationContainer
                theme={navigationTheme}
                documentTitle={{enabled: false}}>
                <SheetProvider>
                  <RootStack />
                  <ToastHost />
                </SheetProvider>
              </NavigationContainer>
            </StoreProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
