export type Reword = (text: string) => string;

export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Swaps whole words and phrases, the longest first, and keeps a capital and a plural's "s". */
export function rewordWith(words: Record<string, string>): Reword {
  const swaps = new Map(Object.entries(words).map(([from, to]) => [from.toLowerCase(), to]));
  const phrases = [...swaps.keys()].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(`\\b(${phrases.join('|')})(s?)\\b`, 'gi');
  return (text) =>
    text.replace(pattern, (_, phrase: string, plural: string) => {
      const swapped = swaps.get(phrase.toLowerCase()) ?? phrase;
      const keepsCapital = /^[A-Z]/.test(phrase) && !(phrase in words);
      return (keepsCapital ? capitalise(swapped) : swapped) + plural;
    });
}

const NUMBER_AND_UNIT =
  /([\d⅛¼⅓½⅔¾]) (?=°|(?:k?g|ml|litres?|tsp|tbsp|cups?|oz|lb|sticks?|cans?|[cm]m|inch(?:es)?|hours?|min(?:utes?)?|sec(?:onds?)?)\b)/g;

/** A no-break space, so that a number never wraps away from its unit. */
export const joinUnits = (text: string) => text.replace(NUMBER_AND_UNIT, '$1\u00a0');
