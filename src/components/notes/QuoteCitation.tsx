import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Excerpt } from '@/components/search/Excerpt';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/constants/theme';
import type { Quote } from '@/schemas/notes';
import { formatPage } from '@/utils/notes/pages';

const LINE_COUNT = 2;

interface QuoteCitationProps {
  quote: Quote;
  query: string;
  isInverse: boolean;
}

export function QuoteCitation({ quote, query, isInverse }: QuoteCitationProps): ReactNode {
  const { book, author, page } = quote;
  if (book === '' && author === '' && page === '') return null;
  return (
    <View style={styles.citation}>
      <View style={styles.source}>
        {book !== '' && (
          <AppText
            font="semibold"
            color={isInverse ? 'textOnHeader' : 'text'}
            numberOfLines={LINE_COUNT}
          >
            <Excerpt text={book} query={query} lineCount={LINE_COUNT} />
          </AppText>
        )}
        {author !== '' && (
          <AppText
            variant="caption"
            color={isInverse ? 'textSecondaryOnHeader' : 'textSecondary'}
            numberOfLines={LINE_COUNT}
          >
            <Excerpt text={author} query={query} lineCount={LINE_COUNT} />
          </AppText>
        )}
      </View>
      {page !== '' && (
        <View style={styles.page}>
          <Badge label={formatPage(page)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  citation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  source: { flex: 1 },
  page: { maxWidth: '40%' },
});
