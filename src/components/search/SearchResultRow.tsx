import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/useFormatters';
import type { SearchResult } from '@/utils/search/findSearchResults';
import { getSearchResultText } from '@/utils/search/getSearchResultText';

import { Excerpt } from './Excerpt';

const ROW_LINE_COUNT = 2;

interface SearchResultRowProps {
  result: SearchResult;
  query: string;
}

export function SearchResultRow({ result, query }: SearchResultRowProps): ReactNode {
  const navigation = useNavigation();
  const { title, context, body } = getSearchResultText(result, useFormatters());

  function openResult(): void {
    const { kind, record } = result;
    Keyboard.dismiss();
    switch (kind) {
      case 'list':
        return navigation.navigate('ListDetail', { listId: record.id });
      case 'item':
        return navigation.navigate('ListDetail', { listId: record.list.id });
      case 'person':
        return navigation.navigate('PersonEdit', { personId: record.id });
      case 'giftIdea':
        return navigation.navigate('PersonEdit', { personId: record.personId });
      case 'memo':
        return navigation.navigate('MemoEdit', { memoId: record.id });
      case 'quote':
        return navigation.navigate('QuoteEdit', { quoteId: record.id });
    }
  }

  return (
    <Row
      title={<Excerpt text={title} query={query} lineCount={ROW_LINE_COUNT} />}
      subtitle={
        (context || body) && (
          <>
            {context}
            {context && body && ' · '}
            {body && <Excerpt text={body} query={query} lineCount={ROW_LINE_COUNT} />}
          </>
        )
      }
      leading={renderResultIcon(result)}
      trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      onPress={openResult}
    />
  );
}

function renderResultIcon({ kind, record }: SearchResult): ReactNode {
  switch (kind) {
    case 'list':
      return <IconTile icon={record.icon} tint={record.tint} />;
    case 'item':
      return (
        <IconTile
          icon={record.checked ? 'checkmark-circle' : 'ellipse-outline'}
          tint={record.list.tint}
        />
      );
    case 'person':
      return <Avatar name={record.name} />;
    case 'giftIdea':
      return <IconTile icon="gift" tint="violet" />;
    case 'memo':
      return <IconTile icon="document-text" tint="amber" />;
    case 'quote':
      return <IconTile icon="book" />;
  }
}
