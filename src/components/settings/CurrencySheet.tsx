import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { attemptWrite } from '@/components/ui/attemptAction';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { OptionGrid } from '@/components/ui/OptionGrid';
import { Sheet } from '@/components/ui/Sheet';
import { COMMON_CURRENCY_SYMBOLS } from '@/constants/settings';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { currencyFormSchema } from '@/schemas/settings';
import { createFormatters } from '@/utils/createFormatters';

const COMMON_OPTIONS = COMMON_CURRENCY_SYMBOLS.map((symbol) => ({ value: symbol, label: symbol }));
const LOCALE_OPTION_VALUE = 'deviceLocale';
const EXAMPLE_PRICE_CENTS = 1250;

function getCustomSymbol(savedSymbol: string | null): string {
  return savedSymbol === null || COMMON_CURRENCY_SYMBOLS.includes(savedSymbol) ? '' : savedSymbol;
}

interface CurrencySheetProps {
  onClose: () => void;
}

export function CurrencySheet({ onClose }: CurrencySheetProps): ReactNode {
  const { preferences, adapters } = useServices();
  const savedSymbol = useStoreState(preferences.store, (state) => state.currencySymbol);
  const form = useForm({
    resolver: zodResolver(currencyFormSchema),
    defaultValues: { currencySymbol: getCustomSymbol(savedSymbol) },
  });
  const { isDirty } = form.formState;
  const selectedValue = isDirty ? null : (savedSymbol ?? LOCALE_OPTION_VALUE);
  const validValues = currencyFormSchema.safeParse(useWatch({ control: form.control })).data;
  const { formatCents } = createFormatters(
    adapters.locale,
    validValues?.currencySymbol ?? savedSymbol,
  );

  function saveSymbol(currencySymbol: string | null): void {
    if (attemptWrite(() => preferences.updatePreferences({ currencySymbol }))) onClose();
  }

  const submitForm = form.handleSubmit(({ currencySymbol }) => saveSymbol(currencySymbol));

  return (
    <Sheet
      title="Currency symbol"
      subtitle="Only the symbol changes. Your prices aren’t converted."
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={isDirty && <Button label="Save" onPress={submitForm} />}
    >
      <View>
        <OptionGrid
          options={[
            {
              value: LOCALE_OPTION_VALUE,
              label: `Same as phone (${adapters.locale.currencySymbol})`,
            },
          ]}
          value={selectedValue}
          columnCount={1}
          onChange={() => saveSymbol(null)}
        />
        <OptionGrid
          options={COMMON_OPTIONS}
          value={selectedValue}
          columnCount={4}
          onChange={saveSymbol}
        />
      </View>
      <FormTextField
        form={form}
        name="currencySymbol"
        label="Another symbol"
        placeholder="Rp, S/, AED…"
        hint={`Prices look like ${formatCents(EXAMPLE_PRICE_CENTS)}`}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={isDirty ? () => submitForm() : undefined}
      />
    </Sheet>
  );
}
