'use no memo';

import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import { LIGHT_COLORS } from '@/constants/theme';

const { accent, textOnAccent, textOnHeader } = LIGHT_COLORS;

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" fill="none" stroke-width="4.5">
  <path d="M15 18v-5a7 7 0 0 1 7-7h4a7 7 0 0 1 7 7v5" stroke="${textOnHeader}"/>
  <rect x="3" y="16" width="42" height="29" rx="9" fill="${accent}"/>
  <path d="m16.5 30.5 5.5 5.5 10-11" stroke="${textOnAccent}" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export function WidgetLogo(): ReactElement {
  return <SvgWidget svg={LOGO_SVG} style={{ width: 26, height: 26 }} />;
}
