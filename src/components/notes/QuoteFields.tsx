import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { SPACING } from '@/constants/theme';
import type { QuoteInput } from '@/schemas/notes';

import { BookSuggestions } from './BookSuggestions';
import { ScanPageButton } from './ScanPageButton';

interface QuoteFieldsProps {
  form: UseFormReturn<QuoteInput>;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function QuoteFields({ form, autoFocus, onSubmit }: QuoteFieldsProps): ReactNode {
  return (
    <>
      <FormTextField
        form={form}
        name="text"
        label="Quote"
        placeholder="The words you want to keep"
        multiline
        autoFocus={autoFocus}
        style={styles.text}
      />
      <ScanPageButton form={form} />
      <View style={styles.book}>
        <FormTextField
          form={form}
          name="book"
          nextName="author"
          label="Book"
          autoCapitalize="words"
        />
        <BookSuggestions form={form} />
      </View>
      <FormTextField
        form={form}
        name="author"
        nextName="page"
        label="Author"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="page"
        label="Page"
        placeholder="42, 12-13 or xiv"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 132, maxHeight: 260 },
  book: { gap: SPACING.xs },
});
