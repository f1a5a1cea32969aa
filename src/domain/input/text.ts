import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_LABEL_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;

/** The longest emoji takes 15 code units. Only piled-up accents take more. */
const MOST_UNITS_PER_CHARACTER = 16;

/** Characters as a person counts them, with a bound on how much one of them can store. */
export const textLength = (text: string) =>
  Math.max(countGraphemes(text), Math.ceil(text.length / MOST_UNITS_PER_CHARACTER));

export const tidyLine = (text: string) => text.trim().replace(/\s+/g, ' ');
