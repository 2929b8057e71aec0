import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createObservable, type Observable } from '../../../utils/createObservable';

export function observeNetworkStatus(): Observable<boolean> {
  const isOnline = createObservable(true);
  // The default reachability probe calls a third party; the socket already shows whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => isOnline.setValue(isConnected !== false));
  return isOnline;
}

export function observeForegroundStatus(): Observable<boolean> {
  const isInForeground = createObservable(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => {
    // iOS delivers no network events to a suspended app.
    if (state === 'active') void NetInfo.refresh();
    isInForeground.setValue(state !== 'background');
  });
  return isInForeground;
}
