import { useIsFocused } from '@react-navigation/native';

import { useServices } from '../context/ServicesContext';

import { useObservable } from './useObservable';

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useObservable(useServices().isInForeground) && isFocused;
}
