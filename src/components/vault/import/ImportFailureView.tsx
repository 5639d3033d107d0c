import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@/constants/passwordImport';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportFailure } from '@/services/vault/createPasswordImportService';
import type { Formatters } from '@/utils/createFormatters';

function describeFailure(failure: ImportFailure, { formatNumber }: Formatters): string {
  switch (failure.cause) {
    case 'tooLarge':
      return `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it and import each part.`;
    case 'tooManyRows':
      return `The file has more than ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows. Split it and import each part.`;
    case 'notUtf8':
      return 'The file isn’t UTF-8 text. Export it again, or save it as “CSV UTF-8”.';
    case 'noPasswordColumn':
      return 'The file has no password column. It needs a header row like “name, url, username, password”.';
    case 'invalidQuotes':
      return `Row ${formatNumber(failure.rowNumber)} has a quotation mark out of place, so passwords could be misread. Export the file again.`;
    case 'paddedCells':
      return 'The file has a space after each separator, which could be part of a password. Export it again.';
    case 'noEntries':
      return 'The file has a header row and nothing below it.';
    case 'unreadable':
      return 'The file couldn’t be read. If it’s in a cloud drive, download it first.';
  }
}

interface ImportFailureViewProps {
  failure: ImportFailure;
  onPickFile: () => void;
}

export function ImportFailureView({ failure, onPickFile }: ImportFailureViewProps): ReactNode {
  const formatters = useFormatters();
  return (
    <EmptyState
      illustration={<IconIllustration icon="document-text" tint="amber" />}
      title="Nothing was imported"
      message={describeFailure(failure, formatters)}
      action={{ label: 'Choose another file', onPress: onPickFile }}
    />
  );
}
