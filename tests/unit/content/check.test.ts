import { expect, test } from 'vitest';
import { isForbiddenSum } from '../../../scripts/content/readAmount';
import { recipeFaults } from '../../../scripts/content/recipeFaults';
import { readRecipeFile } from '../../../scripts/content/recipeFiles';

const swap = (order, from, to) => (recipe) => {
  const step = recipe.steps[order - 1];
  step.detailText = step.detailText.replace(from, to);
};
const tip = (text) => (recipe) => (recipe.finishTip = text);

test.each([
  ['difficulty', (recipe) => (recipe.difficulty = 4)],
  ['is not in foods.json', (recipe) => (recipe.ingredients[1].food = 'nectar')],
  ['{cream} does not resolve', tip('Add {cream}.')],
  ['amountRefs should be [5]', (recipe) => (recipe.steps[1].amountRefs = [4])],
  ['no step uses {berries}', (recipe) => recipe.steps.pop()],
  ['typed amount "2"', swap(1, /$/, ' Add 2 more.')],
  ['is too far off', (recipe) => (recipe.ingredients[1].roundTo = 40)],
  ['does not say that it is chopped', (recipe) => (recipe.ingredients[8].note = 'chopped')],
  ['leaves a division', swap(5, '{syrup}', 'half of the {syrup}')],
  ['"third of the butter" leaves a division', swap(4, /$/, ' Add a third of the butter.')],
  ['all of {butter} 5 times, not once (for 7, 8)', swap(3, '{butter/round}', '{butter}')],
  ['the rounds of {butter} do not add up', swap(4, /$/, ' {moreRounds|Add {butter/round/2}.|}')],
  ["over a fifth off its round's share", (recipe) => (recipe.ingredients[6].roundTo = 20)],
  ['"flavourful" is British (for 3,', swap(4, /$/, ' {laterRound||It is flavourful.}')],
  ['all of {butter} 0 times', swap(1, ' and {butter}', '')],
  ['step 4: portions of', swap(4, /$/, ' Add {volume:203/serving}.')],
  ['of the butter" leave the last', swap(3, '{butter/round}', '{butter/serving}')],
  ['"⅓ tsp" is in no set of spoons', tip('Add ⅓ tsp of salt.')],
  ['no egg is "weighed"', (recipe) => delete recipe.ingredients[0].weighed],
  ['weighed goes with egg', (recipe) => (recipe.ingredients[1].weighed = true)],
  ['is rounded, which skews the ratio', (recipe) => (recipe.ingredients[0].qtyPerBase = 3)],
  ['the page says that eggs are medium', (recipe) => (recipe.ingredients[0].note = 'large')],
  ['"pasteurised" is British', tip('Use pasteurised egg.')],
  [
    'no count of "meringues" uses up the spare whites (for 5,',
    (recipe) => {
      Object.assign(recipe.ingredients[0], { egg: 'yolk', qtyPerBase: 4 });
      recipe.leftoverRecipeId = 'meringues';
    },
  ],
  ['splits an egg', swap(4, /$/, ' Add {eggs/3}.')],
  ['do not add up', swap(4, /$/, ' Add {bread/20}.')],
  ["does not state the timer's 180 s", swap(3, '{time}', '2 minutes')],
  ['"20 seconds" has no timer', swap(5, /$/, ' Wait 20 seconds.')],
  ['should be a time for this count', swap(3, /$/, ' It may take half as long.')],
  ['the total does not cover', (recipe) => (recipe.totalMinutes = 5)],
  ['minutes does not cover a round', (recipe) => (recipe.rounds.minutes = 3)],
  ['where about 40 are needed', (recipe) => (recipe.rounds.holds = 8)],
  ['"each of the 1 " misreads', tip('Fill each of the {each:1|cup|cups}.')],
  ['"flavourful" is British', tip('It is flavourful.')],
  ['should read the same in the US', (recipe) => (recipe.title = 'Courgette toast')],
  ['needs a shortName', swap(4, /$/, ' Add {milk/2}.')],
  ['"105 ml" is not marked on a jug', (recipe) => (recipe.ingredients[1].qtyPerBase = 70)],
  ['pan with a lid', (recipe) => recipe.tools.push('saucepan, with a lid')],
  ['should be plural', (recipe) => recipe.tools.push('paper towel')],
  ['is not sold in the US', tip('Use a {size:28} frying pan.')],
  ['more than one pan', tip('Use two {pan:28} frying pans.')],
  ['uses an oven before', swap(1, /^.*?inside\.\}/, '')],
  ['give a cue first', swap(4, '({temp:71} inside)', 'at {temp:71}')],
  ['is not an action', (recipe) => (recipe.steps[0].action = 'Whisk the eggs, milk and sugars')],
  ['uses the spare whites', (recipe) => (recipe.ingredients[0].egg = 'yolk')],
])('the check names the file and the fault: %s', (fault, spoil) => {
  const recipe = readRecipeFile('french-toast');
  spoil(recipe);
  const named = recipeFaults('french-toast', recipe).find((found) => found.includes(fault));
  expect(named).toMatch(/^src\/content\/recipes\/french-toast\.json: /);
});

test.each([
  ['2 tbsp + 2 tsp', false],
  ['1½ cups + 2 tbsp', false],
  ['1 tbsp + ½ tsp', true],
  ['¼ cup + 1 tbsp', true],
  ['⅔ cup + 1 tbsp', true],
  ['½ cup + 3 tbsp', true],
])('%s is forbidden: %s', (amount, forbidden) => {
  expect(isForbiddenSum(amount)).toBe(forbidden);
});
