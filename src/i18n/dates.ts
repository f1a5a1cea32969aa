import { format } from 'date-fns/format';

export const dayText = (moment: string) => format(moment, 'd MMM yyyy');
