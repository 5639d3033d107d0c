const NETWORK_WORDS =
  'visa mastercard maestro american express discover diners club unionpay jcb rupay electron ' +
  'cirrus interac girocard eftpos bancaire';
const PRODUCT_WORDS =
  'card carte carta tarjeta cartao debit credit debito credito prepaid business corporate classic ' +
  'platinum titanium signature infinite world elite premier premium preferred sapphire freedom ' +
  'rewards cashback miles travel plus pay contactless everyday current checking savings';
const ISSUER_WORDS =
  'banco banca banque banking caisse caixa sparkasse societe society union federal national ' +
  'international financial capital trust direct fargo money limited ltd plc inc llc gmbh ag';
const LABEL_WORDS =
  'valid thru from until end expires expire expiry exp date month year member since gultig bis geldig ' +
  'valida validade hasta desde membro miembro caduca vence scadenza ' +
  'cvv cvc security code sort account number holder cardholder name iban bic swift ' +
  'statement summary balance address branch customer service services authorised authorized ' +
  'electronic use only not call lost stolen of the and for your box';

/** Lower-case words without accents that cards and statements print, and names do not contain. */
export const NON_NAME_WORDS = new Set(
  [NETWORK_WORDS, PRODUCT_WORDS, ISSUER_WORDS, LABEL_WORDS].flatMap((words) => words.split(' ')),
);
