import { expect, test } from 'vitest';
import { read } from '../../../scripts/content/pages';
import { eggs, of, scale } from './samples';

const sample = {
  rounds: { holds: 2, firstStep: 1, lastStep: 1, minutes: 4 },
  variants: {
    pan: [
      { upTo: 2, text: 'a {pan:20} frying pan' },
      { upTo: 8, text: 'a wok' },
    ],
  },
  ingredients: [
    eggs(1),
    of(10, 'g', 'butter', 5),
    of(60, 'ml', 'double cream', 5, { key: 'cream', food: 'double-cream', shortName: 'cream' }),
    of(1, 'piece', 'small onion', 1, { key: 'onion', plural: 'small onions' }),
  ],
};

function spansOf(detailText, servings, measures, round) {
  const steps = [
    { order: 1, action: 'Go', detailText, compactText: '', amountRefs: [], timerSeconds: 450 },
  ];
  return scale({ ...sample, steps }, servings, measures, round).steps[0].detailed;
}

test.each([
  ['{oven:190} and {oven:220}', 8, 'us', '375 °F and 425 °F'],
  ['{oven:190}', 8, 'metric', '190 °C (170 °C fan)'],
  ['{temp:71}, {temp:65}', 1, 'us', '160 °F, 150 °F'],
  ['Heat {@pan}.', 1, 'us', 'Heat an 8-inch skillet.'],
  ['Heat {@pan}.', 2, 'metric', 'Heat a 20 cm frying pan.'],
  ['Heat {@pan}.', 3, 'metric', 'Heat a wok.'],
  ['{pan:28}, {pot:16}, {size:23x33}', 1, 'us', '12-inch, 1½-quart, 9 × 13-inch'],
  ['a {size:18} tin, {length:0.5} deep', 1, 'metric', 'an 18 cm tin, 5 mm deep'],
  ['{number:1} {capacity:180} {servings|jar|jars}', 2, 'metric', 'two 180 ml jars'],
  ['Crack {eggs} and beat {eggs|it|them}.', 1, 'metric', 'Crack 1 egg and beat it.'],
  ['Crack {eggs} and beat {eggs|it|them}.', 3, 'metric', 'Crack 3 eggs and beat them.'],
  ['{each:2|pancake|pancakes}', 3, 'metric', '6 pancakes'],
  ['{onion:sliced}', 2, 'metric', '2 small onions (sliced)'],
  ['{butter:cubed}', 2, 'metric', '20 g cubed butter'],
  ['{cream}, {cream/2}', 4, 'us', '1 cup heavy cream, ½ cup of the cream'],
  ['Melt {butter/round}.', 2, 'metric', 'Melt 20 g butter.'],
  ['Melt {butter/round}.', 8, 'metric', 'Melt 20 g butter.'],
  ['Fill {number:2/round} cups.', 7, 'metric', 'Fill four cups.'],
  ['{volume:15}, {volume:25}', 7, 'metric', '100 ml, 175 ml'],
  ['{length:4}, {length:6}, {size:9}, {size:23}', 1, 'us', '1½ inches, 2½ inches, 3½-inch, 9-inch'],
  ['Kitchen paper, or a sheet of kitchen paper', 1, 'us', 'Paper towels, or a paper towel'],
  ['{butter/serving/2}', 7, 'us', '1 tsp of the butter'],
  ['{volume:150}', 1, 'us', '⅔ cup'],
  ['{volume:150/serving}', 7, 'us', '½ cup + 2 tbsp'],
  ['{volume:225/serving}', 8, 'us', 'a scant 1 cup'],
  ['{volume:60/round}', 8, 'us', '½ cup'],
  ['{rounds|once|{from:7|a few|{rounds}} times}', 5, 'metric', 'a few times'],
  ['{rounds|once|{from:7|a few|{rounds}} times}', 7, 'metric', 'four times'],
  ['{time}, or {time/3}', 1, 'metric', '7 minutes 30 seconds, or 3 minutes'],
  ['Grill under the grill.', 1, 'us', 'Broil under the broiler.'],
  ['Tins of Greek yoghurt, tinted', 1, 'us', 'Pans of Greek yogurt, tinted'],
  ['a {measures|tin|can}', 1, 'us', 'a can'],
])('%s for %i in %s', (template, servings, measures, expected) => {
  expect(read(spansOf(template, servings, measures))).toBe(expected);
});

test.each([
  ['{butter}: {butter/round}', 'metric', '70 g butter: 20 g butter', '70 g butter: 10 g butter'],
  ['{butter/round/2}', 'metric', '10 g of the butter', '5 g of the butter'],
  ['{eggs/round}; beat {eggs/round|it|them}', 'metric', '2 eggs; beat them', '1 egg; beat it'],
  ['{onion:sliced/round}', 'metric', '2 small onions (sliced)', '1 small onion (sliced)'],
  ['{volume:60/round}', 'metric', '120 ml', '60 ml'],
  ['{volume:60/round}', 'us', '½ cup', '¼ cup'],
  ['{number:1/round} {servings/round|cup|cups}', 'metric', 'two cups', 'one cup'],
  ['{each:3/round|roll|rolls}', 'metric', '6 rolls', '3 rolls'],
  ['{laterRound|Heat|Reheat}, {moreRounds|serve|wipe}', 'metric', 'Heat, wipe', 'Reheat, serve'],
])('%s for 7 in %s, in the first round and the last', (template, measures, first, last) => {
  const inRound = (round) => read(spansOf(template, 7, measures, round));
  expect([undefined, 1, 4, 5].map(inRound)).toEqual([first, first, last, last]);
});

test('amounts, times and heat are marked, each joined to its unit', () => {
  const template =
    'Melt {butter} over medium-low heat for {time}, low down. Whisk on high speed, turn to low and bake at {oven:180}.';
  const marked = spansOf(template, 1, 'metric').filter(({ kind }) => kind);
  expect(marked.map(({ kind, text }) => `${kind}: ${text.replace(/\u00a0/g, '_')}`)).toEqual([
    'amount: 10_g butter',
    'heat: medium-low heat',
    'time: 7_minutes 30_seconds',
    'heat: low',
    'heat: 180_°C (160_°C fan)',
  ]);
});
