import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { SPACING } from '@/constants/theme';
import type { ItemForm } from '@/hooks/lists/useItemForm';
import { usePriceFormat } from '@/hooks/lists/usePriceFormat';
import { useFormatters } from '@/hooks/useFormatters';
import { createItemAmountsSchema } from '@/schemas/listForms';
import { calculateLineTotalCents } from '@/utils/lists/calculateTotals';

import { QuantityField } from './QuantityField';

// The decimal pads have no minus key, which a coupon needs.
const PRICE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const MIN_QUANTITY_WIDTH = 146;
const MIN_PRICE_WIDTH = 120;

interface ItemAmountFieldsProps {
  form: ItemForm;
}

/** The quantity and unit price fields, and the line total of their current values. */
export function ItemAmountFields({ form }: ItemAmountFieldsProps): ReactNode {
  const format = usePriceFormat();
  const { formatCents } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const schema = useMemo(() => createItemAmountsSchema(format), [format]);
  const [quantity, unitPrice] = useWatch({
    control: form.control,
    name: ['quantity', 'unitPrice'],
  });
  const { data: amounts } = schema.safeParse({ quantity, unitPrice });
  const totalText =
    amounts && amounts.unitPrice !== null
      ? formatCents(calculateLineTotalCents(amounts.quantity, amounts.unitPrice))
      : null;
  return (
    <>
      <View style={styles.fields}>
        <QuantityField
          form={form}
          containerStyle={{ flexGrow: 1, flexBasis: MIN_QUANTITY_WIDTH * fontScale }}
        />
        <FormTextField
          form={form}
          name="unitPrice"
          nextName="note"
          label="Unit price"
          prefix={format.currencySymbol}
          placeholder="No price"
          keyboardType={PRICE_KEYBOARD_TYPE}
          selectTextOnFocus
          containerStyle={{ flexGrow: 1, flexBasis: MIN_PRICE_WIDTH * fontScale }}
        />
      </View>
      <View accessible aria-label={`Line total ${totalText ?? 'none'}`}>
        <Card isInverse style={styles.total}>
          <AppText variant="caption" color="textSecondaryOnHeader">
            Line total
          </AppText>
          <AppText variant="title" color={totalText ? 'accent' : 'textSecondaryOnHeader'} isTabular>
            {totalText ?? '–'}
          </AppText>
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
