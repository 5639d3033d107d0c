import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { BankScanner } from '@/components/vault/scan/BankScanner';
import { SCAN_FIELDS, type ScanValues } from '@/utils/vault/scan/ScanCandidate';

import type { EntryFieldsProps } from './EntryFieldsProps';

export function ScanButton({ form }: EntryFieldsProps): ReactNode {
  const [isScanning, setIsScanning] = useState(false);

  function fillFields(values: ScanValues): void {
    for (const name of SCAN_FIELDS) {
      if (values[name] !== undefined) form.setValue(name, values[name], { shouldValidate: true });
    }
  }

  return (
    <>
      <Button
        label="Scan a card or statement"
        icon="scan"
        variant="secondary"
        isCompact
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <BankScanner
          currentValues={Object.fromEntries(
            SCAN_FIELDS.map((name) => [name, form.getValues(name)]),
          )}
          onFill={fillFields}
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
