/** Removes the white space and dashes that group a printed card number, IBAN or account number. */
export function removeSeparators(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '');
}
