import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export async function setNativeLayoutDirection(direction: 'ltr' | 'rtl'): Promise<void> {
  const isRtl = direction === 'rtl';
  if (I18nManager.isRTL === isRtl) return;
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  await reloadAppAsync(`Layout direction changed to ${direction}`);
}
