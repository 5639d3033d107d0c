import type { ReactNode } from 'react';

import { CheckCircle } from '@/components/ui/CheckCircle';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useListItems } from '@/hooks/lists/useListItems';
import { useFormatters } from '@/hooks/useFormatters';
import type { List } from '@/schemas/lists';
import type { LocalDateTime } from '@/utils/lists/localDateTime';
import { summarizeList } from '@/utils/lists/summarizeList';

interface WidgetListOptionProps {
  list: List;
  currentDateTime: LocalDateTime;
  isSelected: boolean;
  onPress: () => void;
}

export function WidgetListOption({
  list,
  currentDateTime,
  isSelected,
  onPress,
}: WidgetListOptionProps): ReactNode {
  const formatters = useFormatters();
  const items = useListItems(list.id);
  const { progressText } = summarizeList(list, items, currentDateTime, formatters);
  return (
    <Row
      role="radio"
      aria-label={`${list.title}, ${progressText}`}
      aria-checked={isSelected}
      title={list.title}
      subtitle={progressText}
      leading={<IconTile icon={list.icon} tint={list.tint} />}
      trailing={<CheckCircle isChecked={isSelected} />}
      onPress={onPress}
    />
  );
}
