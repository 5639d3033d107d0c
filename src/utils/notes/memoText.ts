import type { Memo } from '@/schemas/notes';

type MemoText = Pick<Memo, 'title' | 'body'>;

export function isMemoEmpty({ title, body }: MemoText): boolean {
  return title.trim() === '' && body.trim() === '';
}

/** Returns the text that a list shows. The first line of `body` replaces a missing `title`. */
export function getMemoDisplayText(memo: MemoText): MemoText {
  const title = memo.title.trim();
  const body = memo.body.trim();
  if (title !== '') return { title, body };
  const [firstLine = ''] = body.split('\n', 1);
  return { title: firstLine.trim(), body: body.slice(firstLine.length).trim() };
}

export function formatMemoForSharing({ title, body }: MemoText): string {
  return [title.trim(), body.trimEnd()].filter(Boolean).join('\n\n');
}
