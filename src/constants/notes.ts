export const MAX_MEMO_TITLE_LENGTH = 200;
export const MAX_MEMO_BODY_LENGTH = 100_000;
export const MEMO_SAVE_DELAY_MS = 500;

export const MAX_QUOTE_TEXT_LENGTH = 10_000;
export const MAX_BOOK_TITLE_LENGTH = 200;
export const MAX_AUTHOR_LENGTH = 120;
export const MAX_PAGE_LENGTH = 30;
