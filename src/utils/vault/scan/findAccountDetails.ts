import { isValidCardNumber, isValidRoutingNumber } from '@/utils/vault/checksums';
import { removeSeparators } from '@/utils/vault/removeSeparators';

import { findLabelledValues } from './findLabelledValues';
import { repairDigits } from './scanText';

const ACCOUNT_LABEL_PATTERN =
  /\b(?:(?:account|acct?|a\/c)\b\.? ?(?:number\b|num\b|no\b|#|:|(?=\d))|konto-?(?:nummer|nr\b)|rekeningnummer|n(?:um[eé]ro|úmero|[o°]\.?) (?:de compte|de cuenta|d[ae] conta|di conto))/gi;
// One block of digits, or short groups, that does not continue as a date, an amount or a mask.
const ACCOUNT_NUMBER_PATTERN =
  /^(?:\d[\d-]{4,22}\d|\d{2,5}(?: \d{1,10}){1,5}(?! \d+(?: |$)))(?![\w*•-]|[./,]\d| [Xx*•]{2})/;
const PHONE_OR_DATE_PATTERN =
  /^(?:0\d{2,4} \d{3} \d{3,4}|(?:1-)?8(\d)\1-\d{3}-\d{4}|\d\d-\d\d-(?:20)?\d\d|20\d\d-\d\d-\d\d)$/;
const MIN_ACCOUNT_DIGIT_COUNT = 6;

function parseSortCode(text: string): string | undefined {
  return /^(\d\d)[ -]?(\d\d)[ -]?(\d\d)(?![\w-])/.exec(text)?.slice(1).join('-');
}

function parseRoutingNumber(text: string): string | undefined {
  const digits = removeSeparators(/^\d(?:[ -]?\d){8}\b/.exec(repairDigits(text))?.[0] ?? '');
  return isValidRoutingNumber(digits) ? digits : undefined;
}

const BANK_CODE_FIELDS = [
  { labelPattern: /\bsort(?:(?:ing)?[ -]?code\b|:)/gi, parseValue: parseSortCode },
  {
    labelPattern: /\b(?:routing|aba|rtn)\b(?:[ /]transit)?(?: number| no\b)?/gi,
    parseValue: parseRoutingNumber,
  },
  // The Australian, German and Indian equivalents of a sort code.
  {
    labelPattern: /\bbsb\b(?: number| no\b)?/gi,
    parseValue: (text: string) => /^\d{3}[ -]?\d{3}\b/.exec(text)?.[0],
  },
  {
    labelPattern: /\b(?:blz|bankleitzahl)\b/gi,
    parseValue: (text: string) => /^\d{3} ?\d{3} ?\d\d\b/.exec(text)?.[0],
  },
  {
    labelPattern: /\bifsc?\b(?: code)?/gi,
    parseValue: (text: string) => /^[A-Z]{4}0[A-Z\d]{6}\b/.exec(text)?.[0],
  },
];

/** Returns the labelled sort codes and routing numbers. */
export function findBankCodes(text: string): string[] {
  return BANK_CODE_FIELDS.flatMap((field) => findLabelledValues(text, field));
}

/** British debit cards print the sort code and the account number as a pair, without labels. */
export function findUnlabelledAccount(text: string): { sortCode?: string; accountNumber?: string } {
  const [, sortCode, accountNumber] = /\b(\d\d-\d\d-\d\d)\s(\d{8})\b/.exec(text) ?? [];
  return { sortCode, accountNumber };
}

/** Returns the labelled account numbers, without spaces. */
export function findAccountNumbers(text: string, bankCodes: string[]): string[] {
  const excludedNumbers = new Set(bankCodes.map(removeSeparators));

  function parseAccountNumber(valueText: string): string | undefined {
    const printedText = ACCOUNT_NUMBER_PATTERN.exec(valueText)?.[0] ?? '';
    const digits = removeSeparators(printedText);
    // A credit card statement labels the card number as the account number.
    const isCardNumber = /^\d{4}[ -]/.test(printedText) && isValidCardNumber(digits);
    const isOtherNumber =
      isCardNumber || excludedNumbers.has(digits) || PHONE_OR_DATE_PATTERN.test(printedText);
    if (digits.length < MIN_ACCOUNT_DIGIT_COUNT || isOtherNumber) return undefined;
    return printedText.replaceAll(' ', '');
  }

  return findLabelledValues(text, {
    labelPattern: ACCOUNT_LABEL_PATTERN,
    parseValue: parseAccountNumber,
  });
}
