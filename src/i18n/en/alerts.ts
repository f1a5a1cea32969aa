export const alerts = {
  alarmChannel: 'Timer alarms',
  countdownChannel: 'Timer countdowns',
  endsAt: 'Ends at {{time}}',
  pausedWith: 'Paused with {{remaining}} left',
  done: 'Done',
  timeIsUp: 'Time is up',
} as const;
