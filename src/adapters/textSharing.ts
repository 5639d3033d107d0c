import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { TextSharing } from '@/interfaces/TextSharing';

export const textSharing: TextSharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
