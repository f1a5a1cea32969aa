const NUMBERS = new Map(
  Object.entries({
    'half an': 0.5,
    half: 0.5,
    an: 1,
    one: 1,
    two: 2,
    five: 5,
    ten: 10,
    fifteen: 15,
    twenty: 20,
    thirty: 30,
  }),
);

const AT_MOST =
  '(?:under|within|less than|up to|(?:not?|nothing) (?:more than|longer than|over)|max)';
const OVER = 'over|more than|longer than';
const NUMBER = `\\d+(?:\\.\\d+)?|(?:${[...NUMBERS.keys()].join('|')})\\b`;
const HOURS = 'h|hrs?|hours?';
// Includes the prefixes of "minutes", so that the results do not flicker while it is typed.
const MINUTES = 'm|mi|mins?|minu|minuts?|minutes?';
const TIME = new RegExp(
  `\\b(?:${AT_MOST} |(${OVER}) )?(${NUMBER})[ -]?(?:(${HOURS})(?: ?(\\d+) ?(?:${MINUTES})?)?|${MINUTES})\\b(?: or less| max)?`,
);
const NO_UNIT = new RegExp(`\\b(?:${AT_MOST}|in) \\d+$`);

export interface TimeLimit {
  minutes: number;
  /** The dishes that take longer are wanted. */
  isOver: boolean;
}

/** Takes "15 min" or "under an hour" out of a text. */
export function takeTimeLimit(text: string): { rest: string; time: TimeLimit | null } {
  const withUnit = text.replace(NO_UNIT, '$& min').replace(/\b1[/⁄]2(?= ?h)/, '0.5');
  const [typed, over, number = '', hours, moreMinutes = 0] = TIME.exec(withUnit) ?? [];
  if (!typed) return { rest: text, time: null };
  const amount = NUMBERS.get(number) ?? Number(number);
  const minutes = Math.round(hours ? amount * 60 + Number(moreMinutes) : amount);
  return { rest: withUnit.replace(typed, ' with '), time: { minutes, isOver: !!over } };
}
