import { format } from 'date-fns/format';

export const dayText = (moment: string) => format(moment, 'd MMM yyyy');

export const timeOfDayText = (moment: string | number, uses24HourClock: boolean) =>
  format(moment, uses24HourClock ? 'H:mm' : 'h:mm a');
