export const settings = {
  title: 'Settings',
  device: 'On this device',
  notifications: 'Notifications',
  permission: {
    granted: 'Allowed. Timers alert you in the background.',
    ringerOnly: 'Allowed. A locked iPhone obeys the silent switch.',
    inexact: 'Allowed, but exact alarms are off, so alerts may come late.',
    muted: 'Allowed, but without sound.',
    denied: 'Off. No alert will fire in the background.',
    needsHomeScreen:
      'A tab on an iPhone or iPad has none. Tap Share, then Add to Home Screen. The app there keeps its own timers and log.',
    unasked: 'Not asked yet. The app asks when you start your first timer.',
  },
  tryAlarm: 'Try the alarm',
  tryAlarmAbout: 'Starts a ten-second timer. Lock the phone, and listen.',
  pictures: 'Pictures',
  picturesReady: 'All {{total}} are on this device.',
  picturesSoFar: '{{ready}} of {{total}} downloaded.',
  picturesFailed: '{{failed}} failed.',
  picturesOffline: 'Waiting for a connection.',
  data: 'Your data',
  statistics: 'Help improve the lessons',
  statisticsAbout: 'Sends a random ID, what you read, log or boil, and your progress.',
  noEndpoint: 'This build has no statistics address, so nothing is sent.',
  lastSent: 'Last sent on {{date}}.',
  reset: 'Reset progress',
  resetTitle: 'Reset your progress?',
  resetMessage:
    'This deletes your eggs, badges, read marks and Recently opened, your kitchen log with its photos, unsaved notes and photos, and any copy of damaged data. Timers, dishes under way and settings stay. It cannot be undone.',
  resetConfirm: 'Reset',
  resetDone: 'Your progress was reset.',
  resetFailed: 'Your progress could not be reset. Nothing was changed.',
} as const;

export const backup = {
  save: {
    title: 'Save a backup',
    about: 'Your log, photos and progress',
    running: 'Saving…',
  },
  restore: {
    title: 'Restore a backup',
    about: 'Adds its entries, and takes its egg settings and measures',
    running: 'Restoring…',
  },
  leavesOut_one: 'Leaves out 1 unsaved entry, which waits on Progress',
  leavesOut_other: 'Leaves out {{count}} unsaved entries, which wait on Progress',
  downloaded: 'The backup is in your downloads.',
  restored_zero: 'Backup restored, with its egg settings and measures. It had no new log entries.',
  restored_one: 'Backup restored, with its egg settings and measures. 1 log entry was added.',
  restored_other:
    'Backup restored, with its egg settings and measures. {{count}} log entries were added.',
  failed: { save: 'No backup was saved.', restore: 'Nothing was restored.' },
  because: {
    notWhole: 'The file is not a whole backup: it is cut short, damaged or not a zip.',
    lacksPhoto: 'The backup is not whole: at least one photo is missing or empty.',
    unsupported: 'The zip has a password, or is a Zip64. Unzip it and zip it again plainly.',
    foreign: 'The zip is not a backup from this app.',
    several: 'The zip holds more than one backup. Zip and restore each by itself.',
    unsafe: 'The zip has an unsafe file name, which points outside its folder.',
    newer: 'The backup is from a newer version of the app. Update the app first.',
    tooLarge: 'It is too large: a backup unpacks to 2 GB at most, and each file to 32 MB.',
    save: 'Storage may be full: free some space and try again.',
    restore: 'Storage may be full, or the file out of reach. Free some space and try again.',
  },
} as const;

export const privacy = {
  title: 'Privacy policy',
  sections: {
    device: {
      title: 'What stays on your device',
      text: 'There is no account. Timers, progress, the kitchen log, unsaved entries and settings are stored on this device only. The app takes no part in Android’s cloud backup. An iPhone backup, or a transfer to a new phone, may include the log’s photos and other app files.',
    },
    photos: {
      title: 'Photos',
      text: 'The camera is on only while the photo screen is in view. Photos are framed on the device and never uploaded. The app can add a photo to your library but cannot read it, and it never uses the microphone.',
    },
    backups: {
      title: 'Backups',
      text: '“Save a backup” makes one zip file with your log, its photos, your progress and your settings. It goes only where you send it from the share sheet, or in a browser to your downloads. It is not encrypted, so anyone who has it can read it, and deleting or resetting in the app does not reach it. It holds no timers and nothing about statistics.',
    },
    pictures: {
      title: 'Recipe pictures',
      text: 'Most recipe pictures are downloaded once from a file host. Like any web server, it sees your network address and which files are asked for. No ID is sent with them.',
    },
    statistics: {
      title: 'Statistics',
      text: 'Nothing is sent unless you turn on “Help improve the lessons”. While it is on, reading a recipe, logging a dish or boiling an egg sends a random ID, that activity with its recipe or yolk level, and your eggs, level and counts of recipes read and badges. The receiver also sees your network address. Notes, timer labels and photos are never sent.',
    },
    turningOff: {
      title: 'Turning statistics off',
      text: 'Sending stops at once, and the app works just the same. Records already sent are not deleted. The random ID stays on the device and is used again if you turn statistics back on.',
    },
  },
} as const;
