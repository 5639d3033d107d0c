import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { PageScanner } from '@/components/scan/PageScanner';
import { Button } from '@/components/ui/Button';
import type { QuoteInput } from '@/schemas/notes';
import { joinLines } from '@/utils/scan/joinLines';

interface ScanPageButtonProps {
  form: UseFormReturn<QuoteInput>;
}

export function ScanPageButton({ form }: ScanPageButtonProps): ReactNode {
  const [isScanning, setIsScanning] = useState(false);

  // Appending keeps typed text, and lets a second scan continue a quote on the next page.
  function appendParagraph(paragraph: string): void {
    const text = form.getValues('text');
    const lastLineIndex = text.lastIndexOf('\n') + 1;
    const lastLine = joinLines([text.slice(lastLineIndex), paragraph]);
    form.setValue('text', text.slice(0, lastLineIndex) + lastLine, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <Button
        label="Scan a page"
        icon="scan"
        variant="secondary"
        isCompact
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <PageScanner onConfirm={appendParagraph} onClose={() => setIsScanning(false)} />
      )}
    </>
  );
}
