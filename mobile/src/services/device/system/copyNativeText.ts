import { setStringAsync } from 'expo-clipboard';

export async function copyNativeText(text: string): Promise<void> {
  await setStringAsync(text);
}
