import { Appearance } from 'react-native';

import type { Preferences } from '@/schemas/settings';

export function setNativeAppearance(appearance: Preferences['appearance']): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
