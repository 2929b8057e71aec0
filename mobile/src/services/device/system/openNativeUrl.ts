import { Linking, Platform } from 'react-native';

/** Rejects when no app can open `url`. */
export async function openNativeUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS asks before it dials, and reports the user's Cancel as a failure to open the URL.
    const isCancelledCall = Platform.OS === 'ios' && url.startsWith('tel:') && (await Linking.canOpenURL(url));
    if (!isCancelledCall) throw error;
  }
}
