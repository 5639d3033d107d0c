import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Excerpt } from '@/components/search/Excerpt';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import type { Quote } from '@/schemas/notes';

import { QuotationMark } from './QuotationMark';
import { QuoteCitation } from './QuoteCitation';

const LINE_COUNT = 6;

interface QuoteCardProps {
  quote: Quote;
  query: string;
  isQuoteOfTheDay: boolean;
  onOpen: (quote: Quote) => void;
}

export const QuoteCard = memo(function QuoteCard({
  quote,
  query,
  isQuoteOfTheDay,
  onOpen,
}: QuoteCardProps): ReactNode {
  return (
    <Card isInverse={isQuoteOfTheDay} onPress={() => onOpen(quote)} style={styles.card}>
      <View style={styles.header}>
        <QuotationMark color={isQuoteOfTheDay ? 'accent' : 'accentText'} />
        {isQuoteOfTheDay && (
          <AppText variant="caption" font="medium" color="accent">
            Quote of the day
          </AppText>
        )}
      </View>
      <AppText
        variant={isQuoteOfTheDay ? 'title' : 'rowTitle'}
        font="regular"
        color={isQuoteOfTheDay ? 'textOnHeader' : 'text'}
        numberOfLines={LINE_COUNT}
        style={isQuoteOfTheDay ? styles.largeText : styles.text}
      >
        <Excerpt text={quote.text} query={query} lineCount={LINE_COUNT} />
      </AppText>
      <QuoteCitation quote={quote} query={query} isInverse={isQuoteOfTheDay} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 2,
  },
  text: { fontSize: 18, lineHeight: 25 },
  largeText: { lineHeight: 30 },
});
