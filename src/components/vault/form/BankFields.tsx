import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/theme';
import { insertExpirySeparator } from '@/utils/vault/cardExpiry';

import { ChecksumField } from './ChecksumField';
import type { EntryFieldsProps } from './EntryFieldsProps';
import { VaultField } from './VaultField';

// Below this width, relative to the font scale, a PIN and its buttons do not fit beside the expiry.
const MIN_WIDTH_FOR_COLUMNS = 350;

export function BankFields({ form }: EntryFieldsProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_WIDTH_FOR_COLUMNS;

  function setExpiry(text: string): void {
    form.setValue('expiry', insertExpirySeparator(text), {
      shouldValidate: form.formState.isSubmitted,
    });
  }

  return (
    <>
      <VaultField form={form} name="bankName" nextName="holder" autoCapitalize="words" />
      <VaultField form={form} name="holder" nextName="cardNumber" autoCapitalize="words" />
      <View style={styles.section}>
        <SectionTitle title="Card" />
        <ChecksumField form={form} name="cardNumber" nextName="expiry" keyboardType="number-pad" />
        <View style={hasColumns ? styles.columns : styles.rows}>
          <VaultField
            form={form}
            name="expiry"
            nextName="pin"
            placeholder="MM/YY"
            keyboardType="number-pad"
            onChangeText={setExpiry}
            containerStyle={hasColumns && styles.expiry}
          />
          <VaultField
            form={form}
            name="pin"
            nextName="accountNumber"
            keyboardType="number-pad"
            isSecret
            containerStyle={hasColumns && styles.pin}
          />
        </View>
      </View>
      <View style={styles.section}>
        <SectionTitle title="Account" />
        <VaultField
          form={form}
          name="accountNumber"
          nextName="sortOrRouting"
          autoCapitalize="characters"
          isSecret
        />
        <VaultField
          form={form}
          name="sortOrRouting"
          nextName="iban"
          autoCapitalize="characters"
          isSecret
        />
        <ChecksumField form={form} name="iban" nextName="notes" autoCapitalize="characters" />
      </View>
      <VaultField form={form} name="notes" autoCapitalize="sentences" multiline />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.md },
  rows: { gap: SPACING.md },
  expiry: { flex: 3 },
  pin: { flex: 5 },
});
