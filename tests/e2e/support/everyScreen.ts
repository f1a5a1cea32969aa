import { storedEgg, storedKitchen, storedTimer } from '../../fixtures/kitchens';

const LONG_LABEL = 'Wholemeal sourdough, second proof, warm';
const UNBROKEN_LABEL = 'W'.repeat(40);

export const crowdedKitchen = (ringing) =>
  storedKitchen({
    logs: 3,
    lastBoil: { size: 72.5, start: 'fridge', levels: [3] },
    eggToRate: { size: 'M', start: 'fridge', level: 7 },
    timers: [
      storedEgg('egg', ringing ? -30 : 300),
      storedTimer('long', LONG_LABEL, 80_000),
      storedTimer('unbroken', UNBROKEN_LABEL, 600, { state: 'paused', endsAt: null }),
      storedTimer('step', 'Soak the bread', 100, {
        recipeId: 'french-toast',
        step: { order: 2, servings: 2 },
      }),
    ],
  });

/** Each screen and dialog: its path, and the taps that lead on from there. */
export const EVERY_SCREEN = {
  home: ['/'],
  'quick actions': ['/', 'Quick actions'],
  boil: ['/boil', 'Altitude', 'Add to pot'],
  taste: ['/boil', 'Adjust time'],
  recipes: ['/recipes'],
  filters: ['/recipes', 'Filters'],
  recipe: ['/recipes/french-toast', 'I have'],
  cooking: ['/recipes/crepes', 'Step 5 of', 'Start timer · 0:30'],
  'more timers': ['/recipes/shakshuka', '[1-3] more timer'],
  'shopping list': ['/recipes/chawanmushi', 'Add to shopping list', 'On your shopping list'],
  timers: ['/timers'],
  'timers that have ended': ['/timers', 'Restart Wholemeal', 'Close WW'],
  'a message': ['/timers/long', 'Restart'],
  'add timer': ['/add-timer', 'Start'],
  'egg timer': ['/timers/egg'],
  'edit timer': ['/timers/egg', 'Edit timer'],
  'finished pot': ['/timers/gone?ended=earlier'],
  'long timer': ['/timers/long'],
  'paused timer': ['/timers/unbroken'],
  progress: ['/progress'],
  badge: ['/progress', 'Well read'],
  'delete entry': ['/progress', 'Delete entry'],
  'log entry': ['/recipes/french-toast/log'],
  'photo frame': ['/recipes/french-toast/photo', 'Take photo'],
  'removed photo': [
    '/recipes/french-toast/log',
    'Take photo',
    'Take photo',
    'Turn',
    'Back',
    'Remove photo',
  ],
  'progress with an unsaved entry': [
    '/progress',
    'Fried eggs',
    'I made this',
    'More servings',
    'Back',
    'Back',
  ],
  'log entry with a photo': [
    '/recipes/french-toast/photo',
    'Take photo',
    'Save to Photos',
    'Discard',
    'Cancel',
  ],
  settings: ['/settings'],
  reset: ['/settings', 'Reset progress'],
  privacy: ['/privacy'],
  'not found': ['/nowhere'],
};
