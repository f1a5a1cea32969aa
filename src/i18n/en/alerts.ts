export const alerts = {
  stop: 'Stop',
  extend: '+1 min',
} as const;
