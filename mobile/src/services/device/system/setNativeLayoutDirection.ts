import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const RELOAD_MARKER_KEY = 'layoutDirectionReload';

/** Reloads at most once per change. Where the system ignores forceRTL, the next launch would otherwise reload again. */
export async function setNativeLayoutDirection(direction: 'ltr' | 'rtl'): Promise<void> {
  const isRtl = direction === 'rtl';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL === isRtl) return AsyncStorage.removeItem(RELOAD_MARKER_KEY);
  if ((await AsyncStorage.getItem(RELOAD_MARKER_KEY)) === direction) return;

  await AsyncStorage.setItem(RELOAD_MARKER_KEY, direction);
  await reloadAppAsync(`Layout direction changed to ${direction}`);
}
