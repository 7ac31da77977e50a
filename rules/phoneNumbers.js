const EXTENSION = /[\s,;(]*(x|ext\.?|extensi[oó]n|#)[\s:=]*\d+\)?$/i;
/** A trunk zero in brackets is not dialled after a country code. */
const TRUNK_ZERO = /^(\(?(?:\+|00)\s*\d{1,3}\)?)[\s.-]*\(0\)/;
const PLAIN = /^\(?\+?[\d\s()./-]+$/;
/** A slash may follow an area code. After this many digits, it starts a second number. */
const SECOND_NUMBER = /(\d\D*){7}\//;
const DIALLABLE = /^(\d{3,13}|(\+|00)\d{6,15})$/;

/** The `tel:` link for a text that is one plain number, without its extension. Null for any other text. */
export function diallingLink(text) {
  const number = text.normalize('NFKC').trim().replace(EXTENSION, '').replace(TRUNK_ZERO, '$1');
  if (!PLAIN.test(number) || SECOND_NUMBER.test(number)) return null;
  const dialled = number.replace(/[^+\d]/g, '');
  return DIALLABLE.test(dialled) ? `tel:${dialled}` : null;
}
