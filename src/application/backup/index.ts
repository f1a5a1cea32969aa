// Brings in the zip library, so it stays out of `createKitchen` and the browser's first script.
import { kitchen } from '../kitchen';
import { createBackups } from './createBackups';

export const backups = createBackups(kitchen.context, kitchen.log);
