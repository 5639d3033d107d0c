import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { RevealButton } from '@/components/ui/RevealButton';
import type { EntryField } from '@/utils/vault/getEntryFields';

import { CopyButton } from './CopyButton';
import { DetailRow } from './DetailRow';
import { FieldWarning } from './FieldWarning';
import { MaskedText } from './MaskedText';
import { OpenWebsiteButton } from './OpenWebsiteButton';
import { PasswordText } from './PasswordText';

interface EntryFieldRowProps {
  field: EntryField;
  /** Replaces the field's label above the value. */
  caption?: string;
  warning?: string | null;
}

function renderValue(
  { name, displayText, maskedText }: EntryField,
  isRevealed: boolean,
): ReactNode {
  if (maskedText === undefined) return <AppText>{displayText}</AppText>;
  if (!isRevealed) return <MaskedText maskedText={maskedText} />;
  if (name === 'password') return <PasswordText password={displayText} />;
  return <AppText font="monospace">{displayText}</AppText>;
}

export function EntryFieldRow({ field, caption, warning }: EntryFieldRowProps): ReactNode {
  const { name, label, clipboardText, maskedText } = field;
  const [isRevealed, setIsRevealed] = useState(false);
  const value = renderValue(field, isRevealed);
  // A revealed note has the full width, so that its lines of recovery codes do not wrap.
  const isValueInFooter = name === 'notes' && isRevealed;
  return (
    <DetailRow
      label={caption ?? label}
      footer={isValueInFooter ? value : warning && <FieldWarning message={warning} />}
      actions={
        <>
          {name === 'website' && <OpenWebsiteButton website={clipboardText} />}
          {maskedText !== undefined && (
            <RevealButton fieldLabel={label} isRevealed={isRevealed} onChange={setIsRevealed} />
          )}
          <CopyButton fieldLabel={label} text={clipboardText} />
        </>
      }
    >
      {!isValueInFooter && value}
    </DetailRow>
  );
}
