import {act, render} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {waitForNextTask} from '../store';
import {installNativeModules} from './native_modules';

/**
 * Runs index.js as a new process does, and mounts nothing. Modules are cached,
 * so a test file can call it only once, and its tests share one store.
 */
export function bootApp(storedValues) {
  const nativeModules = installNativeModules(storedValues);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  // react-native-libsodium logs a line as it is imported.
  jest.spyOn(console, 'log').mockImplementationOnce(() => {});
  // The store is never destroyed, so real timers would outlive the test file.
  jest.useFakeTimers();

  require('../../index');

  const [componentName, getComponent] = registerComponent.mock.lastCall;
  const RootComponent = getComponent();

  async function mountRootView() {
    render(<RootComponent />);
    await act(waitForNextTask);
  }

  return {componentName, nativeModules, mountRootView};
}
