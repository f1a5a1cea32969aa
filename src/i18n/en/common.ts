export const common = {
  appName: 'Egg Recipe Cooking',
  back: 'Back',
  cancel: 'Cancel',
  done: 'Done',
  gotIt: 'Got it',
  undo: 'Undo',
  dismiss: 'Dismiss: {{message}}',
  again: 'Again',
  againWith: 'Again: {{what}}',
  retry: 'Retry',
  goHome: 'Go home',
  openSettings: 'Open settings',
} as const;

export const tabs = {
  Home: 'Home',
  Recipes: 'Recipes',
  Timers: 'Timers',
  Progress: 'Progress',
  withTimers: '{{tab}}, {{count}} active',
  quickActions: 'Quick actions',
} as const;

export const home = {
  boilHint: 'Seven yolks, from runny to set',
  cookingNow: 'Cooking now',
  activeTimers: 'Active timers',
  categories: 'Categories',
  recent: 'Recently opened',
} as const;

export const input = {
  notANumber: '{{field}} must be a number, such as {{example}}.',
  negative: '{{field}} cannot be negative.',
  ambiguous: '{{field}} could be read two ways. Leave out the separator, or use fewer decimals.',
  overlong: '{{field}} is far too long to be a number.',
  farTooLong: '{{field}} would be far too long, so that text was not added.',
  tooMany: '{{field}} can be {{most}} characters at most. This is {{over}} too many.',
} as const;

export const errors = {
  notFound: 'Not found',
  notFoundTitle: 'Nothing is cooking here',
  notFoundMessage: 'This page does not exist, or its timer has already ended.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your timers are still running, and your saved data is safe.',
  loadTitle: 'This screen could not be loaded',
  loadMessage: 'Check your connection and try again. Nothing is lost.',
  tryAgain: 'Try again',
} as const;
