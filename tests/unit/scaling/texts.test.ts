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

function spansOf(detailText, servings, measures) {
  const steps = [{ order: 1, action: 'Go', detailText, compactText: '', timerSeconds: 450 }];
  return scale({ ...sample, steps }, servings, measures).steps[0].detailed;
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
  ['Melt {butter/round}.', 8, 'metric', 'Melt 20 g of the butter.'],
  [
    'Take {butter}. Melt {butter/round}. Wait.',
    7,
    'metric',
    'Take 70 g butter. Melt 20 g of the butter (in the last round, the rest). Wait.',
  ],
  [
    'Add {volume:60/round} of the mix now.',
    7,
    'metric',
    'Add 120 ml of the mix (in the last round, the rest) now.',
  ],
  [
    'Fry {eggs/round} in {butter/round}. Wait.',
    7,
    'metric',
    'Fry 2 of the eggs in 20 g of the butter. In the last round, use the rest of each. Wait.',
  ],
  ['Fill {number:2/round} cups.', 7, 'metric', 'Fill four cups.'],
  ['{volume:15}, {volume:25}', 7, 'metric', '100 ml, 175 ml'],
  ['{length:4}, {length:6}, {size:9}, {size:23}', 1, 'us', '1½ inches, 2½ inches, 3½-inch, 9-inch'],
  ['Kitchen paper, or a sheet of kitchen paper', 1, 'us', 'Paper towels, or a paper towel'],
  ['{butter/serving/2}', 7, 'us', '1 tsp of the butter'],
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
