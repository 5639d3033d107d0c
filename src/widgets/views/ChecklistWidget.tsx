'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { SPACING } from '@/constants/theme';
import type { ListContent } from '@/interfaces/WidgetContent';
import { createAddItemUrl, createListUrl } from '@/utils/deepLinks';
import { createLinkAction } from '@/widgets/clickActions';

import { ChecklistBody } from './ChecklistBody';
import { MessageBody } from './MessageBody';
import { WidgetFrame } from './WidgetFrame';
import { WidgetIcon } from './WidgetIcon';
import { isNarrowWidget } from './widgetLayout';
import { WidgetLogo } from './WidgetLogo';
import { WidgetSlot } from './WidgetSlot';
import { WidgetText } from './WidgetText';
import type { WidgetTheme } from './WidgetTheme';

interface ChecklistWidgetProps {
  theme: WidgetTheme;
  list: ListContent;
}

export function ChecklistWidget({ theme, list }: ChecklistWidgetProps): ReactElement {
  const { listId, title, itemCount, uncheckedCount } = list;
  const messageName = itemCount > 0 ? 'listCompleted' : 'listEmpty';
  return (
    <WidgetFrame
      theme={theme}
      icon={<WidgetLogo />}
      title={title}
      action={createLinkAction(createListUrl(listId), `Open ${title}, ${uncheckedCount} left`)}
      headerControls={<HeaderControls theme={theme} list={list} />}
    >
      {uncheckedCount > 0 ? (
        <ChecklistBody theme={theme} list={list} />
      ) : (
        <MessageBody theme={theme} messageName={messageName} />
      )}
    </WidgetFrame>
  );
}

function HeaderControls({ theme, list }: ChecklistWidgetProps): ReactElement {
  const { colors, metrics } = theme;
  const { listId, title, uncheckedCount } = list;
  return (
    <FlexWidget style={{ height: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      {uncheckedCount > 0 && !isNarrowWidget(metrics) && (
        <WidgetText
          theme={theme}
          text={`${uncheckedCount} left`}
          color="accent"
          font="semibold"
          style={{ marginLeft: SPACING.sm }}
        />
      )}
      <WidgetSlot action={createLinkAction(createAddItemUrl(listId), `Add an item to ${title}`)}>
        <WidgetIcon
          name="add"
          diameterDp={32}
          color={colors.textOnAccent}
          backgroundColor={colors.accent}
        />
      </WidgetSlot>
    </FlexWidget>
  );
}
