import { alerts } from './alerts';

export const en = { alerts } as const;
