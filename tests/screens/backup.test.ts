import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, jest, test } from '@jest/globals';
import { unzipSync } from 'fflate/browser';
import * as fileSystem from '../doubles/phoneFileSystem';
import { launch } from './support/cook';

const MADE_IN_A_BROWSER = 'tests/fixtures/backup-1.zip';
const cache = mkdtempSync(join(tmpdir(), 'phone-'));
afterAll(() => rmSync(cache, { recursive: true }));

test('a browser’s backup restores on a phone, which shares the same backup again', async () => {
  const picked = join(cache, 'picked.zip');
  copyFileSync(MADE_IN_A_BROWSER, picked);
  Object.assign(fileSystem.phoneDisk, { cache, picked });
  const shared = [];
  jest.doMock('expo-file-system', () => fileSystem);
  jest.doMock('expo-sharing', () => ({
    shareAsync: async (uri) => shared.push(readFileSync(uri.replace('file://', ''))),
  }));
  const { backupFiles } = jest.requireActual('@/services/backups/backupFiles');
  const prepare = (phone) => (phone.backupFiles = backupFiles);
  const cook = await launch({ path: '/settings', prepare });

  await cook.tap('Restore a backup');
  expect(cook.reads('alert')).toEqual([expect.stringMatching(/4 log entries were added/)]);
  await cook.tap('Save a backup');
  expect(unzipSync(shared[0])).toEqual(unzipSync(readFileSync(MADE_IN_A_BROWSER)));

  await cook.relaunch({ path: '/progress' });
  expect(cook.reads()).toEqual(expect.arrayContaining(['<b>Thinner</b> 👍🏽', '49 eggs']));
  expect(cook.labelled('Your framed photo').props.source.uri).toMatch(/^\xff\xd8/);
  expect(readdirSync(cache)).toContain('backup');
  for (const name of ['Delete entry', 'Delete']) await cook.tap(name);
  expect(readdirSync(cache)).not.toContain('backup');
});
