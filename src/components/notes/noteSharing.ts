import { attemptDeviceAction } from '@/components/ui/attemptAction';
import { showToast } from '@/components/ui/showToast';
import type { TextSharing } from '@/interfaces/TextSharing';
import type { MemoInput, QuoteInput } from '@/schemas/notes';
import { formatQuoteForSharing } from '@/utils/notes/formatQuoteForSharing';
import { formatMemoForSharing } from '@/utils/notes/memoText';

export function shareMemo(textSharing: TextSharing, memo: MemoInput): void {
  attemptDeviceAction(
    () => textSharing.shareText(formatMemoForSharing(memo)),
    'Couldn’t share the memo. Try again.',
  );
}

export function shareQuote(textSharing: TextSharing, quote: QuoteInput): void {
  attemptDeviceAction(
    () => textSharing.shareText(formatQuoteForSharing(quote)),
    'Couldn’t share the quote. Try again.',
  );
}

export function copyQuote(textSharing: TextSharing, quote: QuoteInput): void {
  attemptDeviceAction(async () => {
    await textSharing.copyText(formatQuoteForSharing(quote));
    showToast({ message: 'Quote copied', icon: 'copy' });
  }, 'Couldn’t copy the quote. Try again.');
}
