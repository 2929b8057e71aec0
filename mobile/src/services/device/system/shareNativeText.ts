import { Share } from 'react-native';

export async function shareNativeText(text: string): Promise<void> {
  await Share.share({ message: text });
}
