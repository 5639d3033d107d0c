import type { List } from '@/schemas/lists';
import { formatBirthday } from '@/utils/birthdays/birthdayText';
import type { Formatters } from '@/utils/createFormatters';
import { joinDetails } from '@/utils/joinDetails';
import { getMemoDisplayText } from '@/utils/notes/memoText';
import { formatPage } from '@/utils/notes/pages';

import type { SearchResult } from './findSearchResults';

interface SearchResultText {
  title: string;
  /** Identifies the record. Unlike `title` and `body`, it is not searched. */
  context?: string;
  body?: string;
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
      return { title: record.title, context: formatListKind(record) };
    case 'item': {
      const { title, isTemplate } = record.list;
      const context = isTemplate ? `${title} (template)` : title;
      return { title: record.name, context, body: record.note };
    }
    case 'person':
      return { title: record.name, context: formatBirthday(record, formatters) };
    case 'giftIdea':
      return {
        title: record.text,
        context: `${record.given ? 'Given to' : 'For'} ${record.person.name}`,
      };
    case 'memo':
      return getMemoDisplayText(record);
    case 'quote':
      return {
        title: record.text,
        body: joinDetails([record.book, record.author, formatPage(record.page)]),
      };
  }
}
