// Names, addresses and notes may run from right to left. Alone in a Text they set its direction themselves. Among
// the app's own words they have to be fenced off, or a house number such as "4B" joins the wrong side.

/** Right-to-left scripts, and the invisible characters that change direction. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202a-\u202e\u2066-\u2069]/;
/** The mark keeps a line that starts with such a text running the app's way. */
const LEFT_TO_RIGHT_MARK = '\u200e';
const START_ISOLATE = '\u2068';
const END_ISOLATE = '\u2069';

/** `value`, made safe to put among other words. Anything but a right-to-left text is left as it is. */
export function isolate(value) {
  if (typeof value !== 'string' || !RIGHT_TO_LEFT.test(value)) return value;
  // A line break ends an isolate, so each line gets its own.
  return value.replace(/.+/g, (line) => LEFT_TO_RIGHT_MARK + START_ISOLATE + line + END_ISOLATE);
}

/** The values for a translated text's placeholders, each isolated. */
export function isolateValues(values = {}) {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, isolate(value)]));
}

/** Joins the parts that aren't empty into one line, in which each keeps its own direction. */
export const joinParts = (parts, separator = ' · ') => parts.filter(Boolean).map(isolate).join(separator);
