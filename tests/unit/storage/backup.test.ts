import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { launchedPhone } from '../../doubles/testPhone';
import { backupOf, fullKitchen, logDish, openQuietly, restore, wholeLog } from './samples';

const source = await openQuietly(fullKitchen());
const backup = await backupOf(source);
const files = unzipSync(backup);
const manifest = JSON.parse(strFromU8(files['backup.json']));

const withManifest = (changes) =>
  zipSync({ ...files, 'backup.json': strToU8(JSON.stringify({ ...manifest, ...changes })) });
const withEntry = (changes) => withManifest({ log: [{ ...manifest.log[0], ...changes }] });
const renamed = (rename) =>
  Object.fromEntries(Object.entries(files).map(([name, bytes]) => [rename(name), bytes]));

/** As a Mac does it: deflated, with each file's size after its content. */
function streamedZip(content) {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, bytes] of Object.entries(content)) {
    const file = new ZipDeflate(name);
    zip.add(file);
    file.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

/** Changes the unpacked size that a zip's directory gives for a file. */
function claiming(zip, name, size) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf(name) - 46 + 24);
  return bytes;
}

function flipped(at) {
  const bytes = Buffer.from(backup);
  bytes[at] ^= 1;
  return bytes;
}

async function seen(phone) {
  const { progress, boil, settings } = phone.state();
  const log = (await wholeLog(phone)).map(({ photoPath, ...entry }) => ({
    ...entry,
    photo: phone.photoStore.files.get(photoPath),
  }));
  return { progress, boil, measures: settings.measures, log, photos: phone.photoStore.files.size };
}

test.each([
  ['as it was saved', backup],
  [
    'zipped again on a Mac',
    streamedZip({
      '__MACOSX/Eggs 2/._backup.json': strToU8('resource fork'),
      'Eggs 2/': new Uint8Array(),
      'Eggs 2/.DS_Store': strToU8('stray'),
      ...renamed((name) => `Eggs 2/${name}`),
    }),
  ],
  [
    'zipped again on Windows',
    zipSync({
      ...renamed((name) => `Œufs\\${name.replace('/', '\\')}`),
      'Œufs\\backup.json': strToU8(`\ufeff${JSON.stringify(manifest)}\r\n`),
      'Œufs\\photos\\Thumbs.db': strToU8('stray'),
      'a\\b\\backup.json': strToU8('stray'),
    }),
  ],
])('a backup %s restores whole, and a second time adds nothing', async (_how, zip) => {
  const phone = await launchedPhone();
  expect(await restore(phone, zip)).toMatch(/60 log entries were added/);
  expect(await restore(phone, zip)).toMatch(/no new log entries/);
  await phone.relaunch();
  expect([await seen(phone), phone.state().losses]).toEqual([await seen(source), []]);
});

test('the sample of backup format 1 restores', async () => {
  const phone = await launchedPhone();
  expect(await restore(phone, readFileSync('tests/fixtures/backup-1.zip'))).toMatch(
    /4 log entries/,
  );
});

test('a backup holds no timer, draft or statistics', () => {
  expect(Object.keys(manifest)).toEqual(['app', 'version', 'settings', 'boil', 'progress', 'log']);
  expect(manifest.settings).toEqual({ measures: 'us', viewMode: 'compact' });
});

test('an entry whose photo has gone or is empty is backed up without it', async () => {
  const old = await launchedPhone();
  for (const photo of ['gone', 'empty']) await logDish(old, { photo });
  const [gone, empty] = old.photoStore.files.keys();
  await old.photoStore.remove(gone);
  await old.photoStore.write(empty, new Uint8Array());
  const phone = await launchedPhone();
  await restore(phone, await backupOf(old));
  expect(await wholeLog(phone)).toMatchObject([{ photoPath: null }, { photoPath: null }]);
});

test('a restore only adds, and takes the greater of each count', async () => {
  const phone = await launchedPhone();
  phone.app.timers.startCustom('Rice', 600);
  phone.app.rewards.markRead('crepes');
  await logDish(phone);
  await restore(phone, backup);
  await phone.relaunch();
  expect(await wholeLog(phone)).toHaveLength(61);
  expect(phone.state()).toMatchObject({
    timers: [{ label: 'Rice' }],
    settings: { statsEnabled: false, statsId: null, viewMode: 'detailed', measures: 'us' },
    progress: {
      eggs: manifest.progress.eggs,
      cookCount: 60,
      recipes: { crepes: { read: true }, 'french-toast': { read: true } },
    },
    losses: [],
  });
});

const zeros = zipSync({ 'backup.json': new Uint8Array(40 * 2 ** 20) });
const withStray = (name) => zipSync({ ...files, [name]: strToU8('stray') });

test.each([
  ['an empty file', new Uint8Array(), /not a whole backup/],
  ['a file that is cut short', backup.subarray(0, -30), /not a whole backup/],
  ['a changed note', flipped(backup.indexOf('Note 30.')), /not a whole backup/],
  ['a changed photo', flipped(backup.indexOf('entry-30.jpg') + 13), /not a whole backup/],
  ['a missing photo', withEntry({ photoPath: 'photos/gone.jpg' }), /photo is missing/],
  [
    'an emptied photo',
    zipSync({ ...files, [manifest.log[0].photoPath]: new Uint8Array() }),
    /photo is missing/,
  ],
  [
    'a zip of two backups',
    zipSync({ ...renamed((name) => `old/${name}`), ...renamed((name) => `newer/${name}`) }),
    /more than one backup/,
  ],
  ['a zip with a password', flipped(backup.indexOf('PK\x01\x02') + 8), /password/],
  ['an id with ../', withEntry({ id: '../../kitchen' }), /not a whole backup/],
  ['a huge note', withEntry({ note: 'x'.repeat(1e6) }), /not a whole backup/],
  ['another app’s zip', zipSync({ 'word/document.xml': strToU8('<a/>') }), /from this app/],
  ['another app’s backup', withManifest({ app: 'notes' }), /from this app/],
  ['a name with ../', withStray('photos/../../x.jpg'), /unsafe file name/],
  ['a name with ..\\', withStray('..\\x.jpg'), /unsafe file name/],
  ['a newer backup', withManifest({ version: 2 }), /newer version/],
  ['gigabytes in a stray file', claiming(withStray('big'), 'big', 3 * 2 ** 30), /too large/],
  ['one file past its limit', zeros, /too large/],
  ['a file that is larger than it says', claiming(zeros, 'backup.json', 99), /not a whole backup/],
])('%s is refused with the cause, and changes nothing', async (_what, zip, cause) => {
  const phone = await launchedPhone();
  await logDish(phone);
  const before = [new Map(phone.storage.entries), new Map(phone.photoStore.files)];
  expect(await restore(phone, zip)).toMatch(cause);
  await phone.relaunch();
  expect([phone.storage.entries, phone.photoStore.files]).toEqual(before);
});

test('with any bit changed, a backup restores whole or not at all', async () => {
  const allowed = [await seen(source), await seen(await launchedPhone())];
  const property = fc.asyncProperty(fc.noBias(fc.nat(backup.length - 1)), async (at) => {
    const phone = await launchedPhone();
    await restore(phone, flipped(at));
    expect(allowed).toContainEqual(await seen(phone));
  });
  await fc.assert(property, { seed: 20270106, numRuns: 150 });
});

test('a Reset in the middle of a restore leaves no entry without its photo', async () => {
  const phone = await launchedPhone();
  const { write, files } = phone.photoStore;
  phone.photoStore.write = async (name, bytes) => {
    if (name.includes('entry-30')) await phone.app.log.resetProgress();
    return write(name, bytes);
  };
  expect(await restore(phone, backup)).toMatch(/^Nothing was restored/);
  expect([await wholeLog(phone), files.size]).toEqual([[], 0]);
});

test('storage that fills halfway takes back what was added', async () => {
  const phone = await launchedPhone();
  const before = await seen(phone);
  phone.storage.refuses = (key) => key.endsWith('/2');
  expect(await restore(phone, backup)).toMatch(/^Nothing was restored. Storage may be full/);
  expect(await seen(phone)).toEqual(before);
});

test.each([['photoStore', 'write', 30], ...[0, 1, 2, 3, 4].map((at) => ['storage', 'set', at])])(
  'a restore that is killed at %s.%s number %i is finished by the next',
  async (part, call, at) => {
    const phone = await launchedPhone();
    const real = phone[part][call];
    let calls = 0;
    phone[part][call] = (...values) => (calls++ === at ? new Promise(() => {}) : real(...values));
    void restore(phone, backup);
    await phone.relaunch();
    expect(calls).toBeGreaterThan(at);
    expect((await seen(phone)).log.filter(({ photo }) => !photo)).toEqual([]);
    await restore(phone, backup);
    const [{ progress, ...rest }, whole] = [await seen(phone), await seen(source)];
    expect(whole).toMatchObject({ ...rest, progress: { eggs: progress.eggs } });
  },
);

test('photos are read one at a time, even those that hold a zip’s own signatures', async () => {
  const old = await launchedPhone();
  const photo = 'PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06'.repeat(5000);
  for (let count = 0; count < 20; count++) await logDish(old, { photo });
  const phone = await launchedPhone();
  await restore(phone, await backupOf(old));
  expect(await seen(phone)).toEqual(await seen(old));
  expect(phone.backupFiles.largestRead).toBe(photo.length);
});
