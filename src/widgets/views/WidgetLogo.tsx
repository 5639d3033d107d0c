'use no memo';

import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import { LOGO_SVG } from '@/constants/logo';

export function WidgetLogo(): ReactElement {
  return <SvgWidget svg={LOGO_SVG} style={{ width: 26, height: 26 }} />;
}
