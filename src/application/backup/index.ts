// Brings in the zip library, so it stays out of `createApp` and the browser's first script.
import { app } from '../app';
import { createBackups } from './createBackups';

export const backups = createBackups(app.context, app.log);
