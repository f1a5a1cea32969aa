export const splitSeconds = (seconds: number) => ({
  hours: Math.floor(seconds / 3600),
  minutes: Math.floor(seconds / 60) % 60,
  seconds: seconds % 60,
});

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "8:00", and from one hour "1:30:00". */
export function clockText(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(Math.abs(totalSeconds));
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}
