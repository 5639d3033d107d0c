import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { attemptUndoableWrite } from '@/components/ui/attemptAction';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/providers/ServicesContext';
import type { Quote } from '@/schemas/notes';
import { joinDetails } from '@/utils/joinDetails';
import { formatPage } from '@/utils/notes/pages';

import { copyQuote, shareQuote } from './noteSharing';
import { QuotationMark } from './QuotationMark';
import { QuoteSharingButtons } from './QuoteSharingButtons';

interface QuoteSheetProps {
  quote: Quote;
  onClose: () => void;
}

/** The full text of `quote`, with its actions. */
export function QuoteSheet({ quote, onClose }: QuoteSheetProps): ReactNode {
  const navigation = useNavigation();
  const { adapters, quotes } = useServices();
  const details = joinDetails([quote.author, formatPage(quote.page)]);

  function editQuote(): void {
    onClose();
    navigation.navigate('QuoteEdit', { quoteId: quote.id });
  }

  function deleteQuote(): void {
    if (attemptUndoableWrite('Quote deleted', () => quotes.deleteQuote(quote.id))) onClose();
  }

  return (
    <Sheet
      title="Quote"
      onClose={onClose}
      headerAction={
        <>
          <IconButton icon="create-outline" label="Edit quote" onPress={editQuote} />
          <IconButton
            icon="trash-outline"
            label="Delete quote"
            variant="danger"
            onPress={deleteQuote}
          />
        </>
      }
      footer={
        <QuoteSharingButtons
          onCopy={() => copyQuote(adapters.textSharing, quote)}
          onShare={() => shareQuote(adapters.textSharing, quote)}
        />
      }
    >
      <View style={styles.content}>
        <QuotationMark color="accentText" />
        <AppText selectable variant="title" font="regular" style={styles.text}>
          {quote.text}
        </AppText>
        <View>
          {quote.book !== '' && <AppText font="semibold">{quote.book}</AppText>}
          {details !== '' && (
            <AppText variant="caption" color="textSecondary">
              {details}
            </AppText>
          )}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { fontSize: 20, lineHeight: 29 },
});
