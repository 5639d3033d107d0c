import type { List } from '@/schemas/lists';
import { formatBirthday } from '@/utils/birthdays/birthdayText';
import type { Formatters } from '@/utils/createFormatters';
import { joinDetails } from '@/utils/joinDetails';
import { getMemoDisplayText } from '@/utils/notes/memoText';
import { formatPage } from '@/utils/notes/pages';

import type { SearchResult } from './findSearchResults';

interface SearchResultText {
  title: string;
  subtitle: string;
}

function formatListKind({ isTemplate, kind }: List): string {
  if (isTemplate) return 'Template';
  return kind === 'shopping' ? 'Shopping list' : 'To-do list';
}

export function getSearchResultText(
  { kind, record }: SearchResult,
  formatters: Formatters,
): SearchResultText {
  switch (kind) {
    case 'list':
      return { title: record.title, subtitle: formatListKind(record) };
    case 'item': {
      const { title, isTemplate } = record.list;
      return {
        title: record.name,
        subtitle: joinDetails([isTemplate ? `${title} (template)` : title, record.note]),
      };
    }
    case 'person':
      return { title: record.name, subtitle: formatBirthday(record, formatters) };
    case 'giftIdea':
      return {
        title: record.text,
        subtitle: `${record.given ? 'Given to' : 'For'} ${record.person.name}`,
      };
    case 'memo': {
      const { title, body } = getMemoDisplayText(record);
      return { title, subtitle: body };
    }
    case 'quote':
      return {
        title: record.text,
        subtitle: joinDetails([record.book, record.author, formatPage(record.page)]),
      };
  }
}
