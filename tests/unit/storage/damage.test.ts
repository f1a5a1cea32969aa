import { describe, expect, test } from 'vitest';
import { reportText, saveFailedText } from '@/application/saved/notices';
import {
  BOOK,
  fullKitchen,
  logDish,
  openQuietly,
  pageKey,
  phoneWith,
  SAMPLES,
  storedText,
  wholeLog,
} from './samples';

const report = (phone) => reportText(phone.app.session.getState(), phone.state().losses);
const numbers = async (phone) => (await wholeLog(phone)).map(({ number }) => number);
const countDown = (from, to) => Array.from({ length: from - to + 1 }, (_, index) => from - index);
const alerted = (phone) => phone.system.scheduled().map(({ timerId }) => timerId);

describe.each(SAMPLES)('in format $kitchen.version', (sample) => {
  function spoiled(spoil) {
    const stored = fullKitchen(sample);
    spoil(stored, stored.kitchen);
    return stored;
  }
  const openSpoiled = (spoil) => openQuietly(spoiled(spoil));
  const { eggs } = fullKitchen(sample).kitchen.progress;
  const runningId = sample.kitchen.timers[0].id;

  test('a bad setting resets alone, and the cook is told until that is dismissed', async () => {
    const stored = spoiled((_, kitchen) => (kitchen.settings.viewMode = 'cosy'));
    const phone = phoneWith(stored);
    await phone.launch();
    await phone.relaunch();
    expect(phone.state()).toMatchObject({
      settings: { ...sample.kitchen.settings, viewMode: 'detailed' },
      progress: { eggs },
      timers: { length: sample.kitchen.timers.length },
    });
    expect(alerted(phone)).toContain(runningId);
    expect(storedText(phone)).toContain(JSON.stringify(stored.kitchen));
    expect(report(phone)).toMatch(/^A setting could not be read/);

    phone.app.dismissStorageReport();
    await phone.relaunch();
    expect(report(phone)).toBe('');
  });

  test.each([
    ['label', true, /lost some of its details/],
    ['notificationId', true, /lost some of its details/],
    ['endsAt', false, /^A timer could not be read and will not ring/],
  ])('a timer with a bad %s keeps its alert: %s', async (field, isKept, told) => {
    const phone = phoneWith(fullKitchen(sample));
    await phone.launch();
    await phone.kill();
    const kitchen = JSON.parse(phone.storage.entries.get('kitchen'));
    kitchen.timers[0][field] = 7;
    phone.storage.entries.set('kitchen', JSON.stringify(kitchen));
    await phone.launch();
    expect(alerted(phone).includes(runningId)).toBe(isKept);
    expect(phone.timers()).toHaveLength(kitchen.timers.length - (isKept ? 0 : 1));
    expect(report(phone)).toMatch(told);
  });

  test('an altitude of 20000 becomes sea level, and a read mark that is none is not counted', async () => {
    const phone = await openSpoiled((_, { boil, timers, progress }) => {
      boil.altitudeMetres = timers[0].egg.altitudeMetres = 20000;
      progress.recipes.crepes = 7;
    });
    expect(phone.state().boil).toEqual({
      tasteSec: sample.kitchen.boil.tasteSec ?? 0,
      altitudeMetres: 0,
    });
    const { size, start, level } = sample.kitchen.timers[0].egg;
    expect(phone.timers()[0].egg).toMatchObject({ size, start, level, altitudeMetres: 0 });
    expect(phone.state().progress.recipes).toEqual(sample.kitchen.progress.recipes);
  });

  test('one bad log entry leaves the other 24 on its page', async () => {
    const phone = await openSpoiled((stored) => (stored[pageKey(1)].entries[4].servings = 'two'));
    expect(await numbers(phone)).toEqual(countDown(60, 1).filter((number) => number !== 30));
    expect(report(phone)).toMatch(/^An entry in your kitchen log could not be read/);
    expect(storedText(phone)).toContain('Note 30.');
  });

  test.each([0, 6, 59, 'many'])(
    'a count of %s dishes for 60 is rebuilt, and deletes nothing',
    async (cookCount) => {
      const phone = await openSpoiled((_, { progress }) => Object.assign(progress, { cookCount }));
      expect(phone.state().progress).toEqual(fullKitchen(sample).kitchen.progress);
      expect(report(phone)).toMatch(/counted again from your kitchen log/);
      await logDish(phone);
      await phone.relaunch();
      expect([await numbers(phone), phone.photoStore.files.size]).toEqual([countDown(61, 1), 61]);
    },
  );

  test.each([6, null])('%s eggs are rebuilt from what earned them', async (damaged) => {
    const phone = await openSpoiled((_, { progress }) => (progress.eggs = damaged));
    expect(phone.state().progress).toMatchObject({ eggs, cookCount: 60 });
  });

  test('a missing page is told of once, and Save works', async () => {
    const phone = await openSpoiled((stored) => delete stored[pageKey(1)]);
    expect(report(phone)).toBe('Up to 25 entries are missing from your kitchen log.');
    phone.app.dismissStorageReport();
    await logDish(phone);
    await phone.relaunch();
    expect([await numbers(phone), report(phone)]).toEqual([
      [...countDown(61, 51), ...countDown(25, 1)],
      '',
    ]);
    expect(phone.photoStore.files.size).toBe(61);
  });

  test('a page from a newer release stays, and both the notice and Save say why', async () => {
    const stored = spoiled((all) => (all[pageKey(2)].version = 99));
    const phone = await openQuietly(stored);
    expect(await numbers(phone)).toEqual(countDown(50, 1));
    expect(report(phone)).toMatch(/^Part of your kitchen log was saved by a newer version/);
    phone.app.dismissStorageReport();

    expect(await logDish(phone, { photo: null })).toBe(false);
    expect(saveFailedText(phone.app.session.getState())).toMatch(/newer version/);
    expect(phone.storage.entries.get(pageKey(2))).toBe(JSON.stringify(stored[pageKey(2)]));
    expect(phone.photoStore.files.size).toBe(60);
  });

  test('a page that is cut off is set aside, and the rest opens', async () => {
    const phone = await openSpoiled((stored) => (stored[pageKey(1)] = '{"entr'));
    expect(await wholeLog(phone)).toHaveLength(35);
    expect([...phone.storage.entries.values()]).toContain('{"entr');
    expect(report(phone)).toMatch(/^Up to 25 entries in your kitchen log could not be read/);
  });

  test.each(['{"version":2,"tim', '', 'null', '[]'])(
    'with a main entry of %j the log, its photos and its eggs are still found',
    async (text) => {
      const phone = await openSpoiled((stored) => (stored.kitchen = text));
      expect(report(phone)).toMatch(/^Your timers, settings and progress could not be read/);
      await logDish(phone);
      await phone.relaunch();
      expect(await numbers(phone)).toEqual(countDown(61, 1));
      expect(phone.state().progress).toMatchObject({ cookCount: 61, eggs: 610 });
      expect([...phone.storage.entries.values()]).toContain(text);

      await phone.app.log.remove((await wholeLog(phone))[1]);
      expect([storedText(phone).includes('Note 60.'), phone.photoStore.files.size]).toEqual([
        false,
        60,
      ]);
    },
  );

  test('Delete takes the entry out of its page’s set-aside copy too', async () => {
    const phone = await openSpoiled((stored) => (stored[pageKey(2)].entries[0].createdAt = 7));
    await phone.app.log.remove((await wholeLog(phone))[0]);
    expect(storedText(phone)).not.toContain('Note 60.');
    expect(storedText(phone)).toContain('Note 51.');
  });

  test('Reset after damage leaves no note, photo or copy', async () => {
    const phone = await openSpoiled((stored) => {
      stored.kitchen = '{"cut';
      stored[pageKey(1)].entries[0].id = null;
    });
    await wholeLog(phone);
    expect(await phone.app.log.resetProgress()).toBe(true);
    expect([[...phone.storage.entries.keys()], phone.photoStore.files.size]).toEqual([
      ['kitchen'],
      0,
    ]);
    expect([await wholeLog(phone), report(phone)]).toEqual([[], '']);
  });

  test('damage in full storage shows all that is left, and overwrites nothing uncopied', async () => {
    const stored = spoiled((all, kitchen) => {
      kitchen.settings.viewMode = 'cosy';
      all[pageKey(2)].entries[0].note = null;
    });
    const phone = phoneWith(stored);
    const before = new Map(phone.storage.entries);
    phone.storage.refuses = (key) => key.startsWith('set-aside');
    await phone.launch();
    expect([(await wholeLog(phone)).length, phone.state().progress.eggs]).toEqual([59, eggs]);
    expect(phone.storage.entries).toEqual(before);
    expect(report(phone)).toMatch(/A setting.*An entry/);
  });
});

test('a main entry that turns unreadable while the app runs is written again', async () => {
  const phone = await openQuietly(fullKitchen());
  const before = phone.state();
  phone.storage.entries.set('kitchen', '{"cut');
  await phone.setInFront(true);
  await phone.relaunch();
  expect(phone.state()).toEqual(before);
});

describe('what 1.0.0 set aside', () => {
  /** As 1.0.0 left it: the main entry moved away for one bad field. */
  function setAsideKitchen() {
    const { kitchen, ...pages } = fullKitchen(SAMPLES[0]);
    kitchen.settings.viewMode = 'cosy';
    return { ...pages, 'set-aside/1799000000000/kitchen': kitchen };
  }
  const earlier = fullKitchen(SAMPLES[0]).kitchen;

  test('comes back once, but for a timer that has ended', async () => {
    const phone = await openQuietly(setAsideKitchen());
    expect(report(phone)).toBe('Data that had been set aside as damaged is back.');
    expect(phone.state()).toMatchObject({
      progress: earlier.progress,
      settings: { ...earlier.settings, viewMode: 'detailed' },
      timers: earlier.timers.slice(0, 2).map(({ step: _step, ...timer }) => timer),
    });
    phone.app.timers.move(earlier.timers[0].id, 'close');
    await phone.relaunch();
    expect([phone.timers().length, report(phone)]).toEqual([1, '']);
    expect(phone.state().progress).toEqual(earlier.progress);
    expect(await numbers(phone)).toEqual(countDown(60, 1));
  });

  test.each([
    ['a second copy of it', { 'set-aside/1799000000001/kitchen': earlier }],
    ['the same kitchen still in use', { kitchen: earlier }],
  ])('counts once beside %s', async (_name, twin) => {
    const phone = await openQuietly({ ...setAsideKitchen(), ...twin });
    expect(phone.state().progress).toEqual(earlier.progress);
  });

  test('is added to what the cook has done since', async () => {
    const since = SAMPLES[0].kitchen;
    const phone = await openQuietly({
      ...setAsideKitchen(),
      kitchen: {
        ...since,
        logBook: 'second',
        timers: [],
        boil: { size: 'S', start: 'room', altitudeMetres: 300 },
        settings: { ...since.settings, statsEnabled: false },
      },
      'log/second/0': SAMPLES[0][pageKey(0)],
    });
    // French toast was read in both, and is paid for once.
    expect(phone.state()).toMatchObject({
      progress: { eggs: earlier.progress.eggs + since.progress.eggs - 5, cookCount: 63 },
      boil: { altitudeMetres: 300 },
      settings: { statsEnabled: false, viewMode: 'compact' },
      losses: [],
    });
    await logDish(phone);
    expect(await numbers(phone)).toEqual([64, 3, 1, ...countDown(60, 1)]);
  });

  test('a page comes back beside the entries written since, and stays deleted', async () => {
    const stored = fullKitchen(SAMPLES[0]);
    const { entries } = stored[pageKey(2)];
    stored[`set-aside/1799000000000/${pageKey(2)}`] = {
      version: 1,
      entries: [{ ...entries[0], servings: 0 }, ...entries.slice(1, 8)],
    };
    stored[pageKey(2)].entries = entries.slice(8);
    const phone = await openQuietly(stored);
    expect(await numbers(phone)).toEqual([...countDown(60, 52), ...countDown(50, 1)]);

    await phone.app.log.remove((await wholeLog(phone))[3]);
    await phone.relaunch();
    expect(await numbers(phone)).not.toContain(57);
    expect(storedText(phone)).not.toContain('Note 57.');
  });

  test('a page stays away if the log has been reset since', async () => {
    const { kitchen } = SAMPLES[0];
    const phone = await openQuietly({
      kitchen: { ...kitchen, progress: { ...kitchen.progress, cookCount: 0 } },
      [`set-aside/1799000000000/log/${BOOK}/0`]: fullKitchen(SAMPLES[0])[pageKey(0)],
    });
    expect([await wholeLog(phone), report(phone)]).toEqual([[], '']);
  });
});
