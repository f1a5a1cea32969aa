export const storage = {
  full: 'Your latest changes are not saved yet. Storage may be full: free some space, and they will be. What was saved before is safe.',
  newer:
    'Your data was saved by a newer version of the app. It is kept as it is, and changes here are not saved. Update the app to use it.',
  unreadable:
    'Your saved data cannot be read just now. It is kept as it is, and your changes will be saved once it can be.',
  newerLog:
    'Part of your kitchen log was saved by a newer version of the app. Update the app to see it.',
  recovered: 'Data that had been set aside as damaged is back.',
  setAside: 'A copy of the damaged data is kept on this device.',
  unnamedTimer: 'Timer',
  lost: {
    kitchen:
      'Your timers, settings and progress could not be read, so no earlier timer will ring. Your kitchen log and its photos are kept.',
    timers_one: 'A timer could not be read and will not ring.',
    timers_other: '{{count}} timers could not be read and will not ring.',
    timerDetails: 'A timer has lost some of its details, but not its time.',
    dishes: 'What you chose for a dish could not be read. Check its servings.',
    settings: 'A setting could not be read and is back at its default.',
    progress: 'Part of your progress could not be read, and was counted again from the rest.',
    counts: 'Your dishes and eggs were counted again from your kitchen log.',
    drafts: 'A note or photo that you had not saved yet could not be read.',
    logEntries_one: 'An entry in your kitchen log could not be read.',
    logEntries_other: '{{count}} entries in your kitchen log could not be read.',
    logPage: 'Up to {{count}} entries in your kitchen log could not be read.',
    logMissing: 'Up to {{count}} entries are missing from your kitchen log.',
  },
  saveFailed: {
    full: 'The entry could not be saved. Storage may be full: free some space and save again.',
    newer:
      'The entry could not be saved, because your log is from a newer version of the app. Update the app.',
    unreadable:
      'The entry could not be saved, because your data cannot be read just now. Try again.',
  },
} as const;
