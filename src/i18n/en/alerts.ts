export const alerts = {
  stop: 'Stop',
  extend: '+1 min',
  alarmChannel: 'Timer alarms',
  countdownChannel: 'Timer countdowns',
  endsAt: 'Ends at {{time}}',
  paused: 'Paused',
  pausedWith: 'Paused with {{remaining}} left',
  done: 'Done',
  timeIsUp: 'Time is up',
} as const;
