import type { ReactNode } from 'react';

import { CheckCircle } from '@/components/ui/CheckCircle';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useListItems } from '@/hooks/lists/useListItems';
import type { List } from '@/schemas/lists';

interface WidgetListOptionProps {
  list: List;
  isSelected: boolean;
  onPress: () => void;
}

export function WidgetListOption({ list, isSelected, onPress }: WidgetListOptionProps): ReactNode {
  const uncheckedCount = useListItems(list.id).filter((item) => !item.checked).length;
  const summary = `${uncheckedCount} left`;
  return (
    <Row
      role="radio"
      aria-label={`${list.title}, ${summary}`}
      aria-checked={isSelected}
      title={list.title}
      subtitle={summary}
      leading={<IconTile icon={list.icon} tint={list.tint} />}
      trailing={<CheckCircle isChecked={isSelected} />}
      onPress={onPress}
    />
  );
}
