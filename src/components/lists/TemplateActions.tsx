import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { useCreateFromTemplate } from '@/hooks/lists/useCreateFromTemplate';
import { useFormatters } from '@/hooks/useFormatters';
import type { List, ListItem } from '@/schemas/lists';
import { formatCount } from '@/utils/formatCount';
import { joinDetails } from '@/utils/joinDetails';
import { formatListTotal } from '@/utils/lists/summarizeList';

interface TemplateActionsProps {
  template: List;
  items: ListItem[];
}

export function TemplateActions({ template, items }: TemplateActionsProps): ReactNode {
  const totalText = formatListTotal(template, items, useFormatters());
  const createList = useCreateFromTemplate(template.id);
  return (
    <>
      <AppText variant="caption" color="textSecondaryOnHeader" align="center">
        {joinDetails(['Template', formatCount(items.length, 'item'), totalText ?? ''])}
      </AppText>
      <Button
        label="Start a list from it"
        icon="add"
        isCompact
        onPress={() => attemptWrite(createList)}
      />
    </>
  );
}
