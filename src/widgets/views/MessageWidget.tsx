'use no memo';

import type { ReactElement } from 'react';

import { createLinkAction } from '@/widgets/clickActions';

import { MessageBody } from './MessageBody';
import { WidgetFrame } from './WidgetFrame';
import { WidgetLogo } from './WidgetLogo';
import { getMessageLabel, type WidgetMessageName } from './widgetMessages';
import type { WidgetTheme } from './WidgetTheme';

interface MessageWidgetProps {
  theme: WidgetTheme;
  messageName: WidgetMessageName;
  url: string;
}

export function MessageWidget({ theme, messageName, url }: MessageWidgetProps): ReactElement {
  return (
    <WidgetFrame
      theme={theme}
      icon={<WidgetLogo />}
      title="Tuckbox"
      action={createLinkAction(url, getMessageLabel(messageName))}
    >
      <MessageBody theme={theme} messageName={messageName} />
    </WidgetFrame>
  );
}
