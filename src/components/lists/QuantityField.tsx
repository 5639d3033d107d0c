import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { Field, FieldOutline } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_QUANTITY } from '@/constants/lists';
import { FONT_FAMILIES } from '@/constants/theme';
import type { ItemForm } from '@/hooks/lists/useItemForm';
import { usePriceFormat } from '@/hooks/lists/usePriceFormat';
import { formatDecimal } from '@/utils/lists/formatDecimal';
import { parseDecimal } from '@/utils/lists/parseDecimal';

interface QuantityFieldProps {
  form: ItemForm;
  containerStyle: StyleProp<ViewStyle>;
}

/** A decimal input between two buttons that step to the adjacent whole number. */
export function QuantityField({ form, containerStyle }: QuantityFieldProps): ReactNode {
  const { decimalSeparator } = usePriceFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'quantity' });
  const quantity = parseDecimal(value.trim(), decimalSeparator) ?? 0;

  function setQuantity(nextQuantity: number): void {
    onChange(formatDecimal(Math.min(nextQuantity, MAX_QUANTITY), decimalSeparator));
  }

  return (
    <Field label="Quantity" error={error?.message} containerStyle={containerStyle}>
      <FieldOutline hasError={Boolean(error)}>
        <IconButton
          icon="remove-circle-outline"
          label="Decrease quantity"
          isDisabled={quantity <= 1}
          onPress={() => setQuantity(Math.ceil(quantity) - 1)}
        />
        <AppTextInput
          ref={ref}
          aria-label="Quantity"
          value={value}
          keyboardType="decimal-pad"
          returnKeyType="next"
          submitBehavior="submit"
          selectTextOnFocus
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={() => form.setFocus('unitPrice')}
          style={styles.input}
        />
        <IconButton
          icon="add-circle"
          label="Increase quantity"
          isDisabled={quantity >= MAX_QUANTITY}
          onPress={() => setQuantity(Math.floor(quantity) + 1)}
        />
      </FieldOutline>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, padding: 0, fontFamily: FONT_FAMILIES.medium, textAlign: 'center' },
});
