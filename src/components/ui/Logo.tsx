import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { LOGO_SVG } from '@/constants/logo';

interface LogoProps {
  size: number;
}

/** The Tuckbox mark, for a black background. */
export function Logo({ size }: LogoProps): ReactNode {
  return <SvgXml xml={LOGO_SVG} width={size} height={size} />;
}
