// Unlike `format`, this brings no locale data into the first screen's script.
import { lightFormat } from 'date-fns/lightFormat';

export const timeOfDayText = (moment: string | number, uses24HourClock: boolean) =>
  lightFormat(moment, uses24HourClock ? 'H:mm' : 'h:mm a');
