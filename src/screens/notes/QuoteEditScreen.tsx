import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { copyQuote, shareQuote } from '@/components/notes/noteSharing';
import { QuoteFields } from '@/components/notes/QuoteFields';
import { QuoteSharingButtons } from '@/components/notes/QuoteSharingButtons';
import { attemptUndoableWrite, attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { LeaveGuardDialog } from '@/components/ui/LeaveGuardDialog';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { showToast } from '@/components/ui/showToast';
import { SPACING } from '@/constants/theme';
import { useQuoteForm } from '@/hooks/notes/useQuoteForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSingleWrite } from '@/hooks/useSingleWrite';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/ServicesContext';
import type { QuoteInput } from '@/schemas/notes';

export function QuoteEditScreen({ route, navigation }: ScreenProps<'QuoteEdit'>): ReactNode {
  const { quoteId, bookQuoteId } = route.params;
  const { adapters, quotes } = useServices();
  // Read once, so the form stays visible while the screen closes after a deletion.
  const [initialQuotes] = useState(quotes.store.getState);
  const quote = initialQuotes.find(({ id }) => id === quoteId);
  const bookQuote = initialQuotes.find(({ id }) => id === bookQuoteId);
  const form = useQuoteForm(quote, bookQuote);
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const writeOnce = useSingleWrite();

  function saveQuote(input: QuoteInput): boolean {
    const isSaved = writeOnce(() =>
      attemptWrite(() => (quote ? quotes.updateQuote(quote.id, input) : quotes.addQuote(input))),
    );
    if (isSaved) showToast({ message: 'Quote saved' });
    return isSaved;
  }

  const submitForm = form.handleSubmit((input) => {
    if (saveQuote(input)) leaveGuard.leaveScreen();
  });

  const submitAndOpenNextForm = form.handleSubmit((input) => {
    if (!saveQuote(input)) return;
    const [newestQuote] = quotes.store.getState();
    leaveGuard.leaveScreen(() => navigation.replace('QuoteEdit', { bookQuoteId: newestQuote?.id }));
  });

  function deleteQuote(id: string): void {
    if (writeOnce(() => attemptUndoableWrite('Quote deleted', () => quotes.deleteQuote(id)))) {
      leaveGuard.leaveScreen();
    }
  }

  if (quoteId && !quote) return <NotFoundView subject="Quote" />;
  return (
    <Screen>
      <ScreenHeader
        title={quote ? 'Edit quote' : 'New quote'}
        onBack={navigation.goBack}
        actions={<Button label="Save" isCompact onPress={submitForm} />}
      />
      <ScreenScrollView>
        <QuoteFields form={form} autoFocus={!quote} onSubmit={submitForm} />
        <View style={styles.actions}>
          {quote ? (
            <>
              <QuoteSharingButtons
                onCopy={form.handleSubmit((input) => copyQuote(adapters.textSharing, input))}
                onShare={form.handleSubmit((input) => shareQuote(adapters.textSharing, input))}
              />
              <Button
                label="Delete quote"
                icon="trash-outline"
                variant="dangerLink"
                onPress={() => deleteQuote(quote.id)}
              />
            </>
          ) : (
            <Button
              label="Save and add another"
              icon="add"
              variant="secondary"
              onPress={submitAndOpenNextForm}
            />
          )}
        </View>
      </ScreenScrollView>
      <LeaveGuardDialog leaveGuard={leaveGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginTop: SPACING.md } });
