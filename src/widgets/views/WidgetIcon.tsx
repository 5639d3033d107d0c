'use no memo';

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import type { IconName } from '@/components/ui/Icon';

// The name of the font file that app.config.ts lists, without its extension.
const ICON_FONT_FAMILY = 'Ionicons';
const GLYPH_SIZE_DP = 22;

interface WidgetIconProps {
  name: IconName;
  diameterDp: number;
  color: `#${string}`;
  backgroundColor?: `#${string}`;
}

/** An icon centred in a circle. The library's IconWidget would outgrow it at large font scales. */
export function WidgetIcon({
  name,
  diameterDp,
  color,
  backgroundColor,
}: WidgetIconProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: diameterDp,
        height: diameterDp,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: diameterDp / 2,
        backgroundColor,
      }}
    >
      <TextWidget
        text={String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
        allowFontScaling={false}
        style={{ color, fontFamily: ICON_FONT_FAMILY, fontSize: GLYPH_SIZE_DP }}
      />
    </FlexWidget>
  );
}
