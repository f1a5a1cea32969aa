/** In the device's own 12- or 24-hour style. */
export const timeOfDayText = (epochMs: number) =>
  new Date(epochMs).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
