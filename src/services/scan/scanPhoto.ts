import type { TemporaryPhoto } from '@/interfaces/TemporaryPhoto';
import type { RecognizedLine, TextRecognizer } from '@/interfaces/TextRecognizer';

/** Resolves null when the user cancels. */
export type PhotoSource = () => Promise<TemporaryPhoto | null>;

type ScanResult =
  | { status: 'success'; lines: RecognizedLine[] }
  | { status: 'cancelled' }
  | { status: 'noText' | 'failed' };

/** Recognises the text of one photo, and deletes the photo whatever the outcome. */
export async function scanPhoto(
  getPhoto: PhotoSource,
  textRecognizer: TextRecognizer,
): Promise<ScanResult> {
  try {
    const photo = await getPhoto();
    if (!photo) return { status: 'cancelled' };
    const allLines = await textRecognizer.recognizeLines(photo.uri).finally(photo.deleteFile);
    const lines = allLines.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
    return lines.length > 0 ? { status: 'success', lines } : { status: 'noText' };
  } catch {
    return { status: 'failed' };
  }
}
