import fc from 'fast-check';
import { expect, test } from 'vitest';
import { settle } from '../../doubles/manualClock';
import { fullKitchen, pageKey, phoneWith, SAMPLES, storedText, wholeLog } from './samples';

const STARTS = {
  whole: () => fullKitchen(),
  firstFormat: () => fullKitchen(SAMPLES[0]),
  damaged() {
    const stored = fullKitchen();
    stored.kitchen.progress.cookCount = 6;
    stored.kitchen.settings.viewMode = 'cosy';
    stored[pageKey(2)].entries[0].servings = 0;
    return stored;
  },
  setAside() {
    const { kitchen, ...rest } = fullKitchen(SAMPLES[0]);
    const page = rest[pageKey(1)];
    delete rest[pageKey(1)];
    return { ...rest, 'set-aside/1/kitchen': kitchen, [`set-aside/2/${pageKey(1)}`]: page };
  },
};

const ACTIONS = {
  type: async ({ app }, step) => (app.drafts.setNote('shakshuka', `Step ${step}.`), true),
  attach: ({ app }, step) => app.drafts.attachPhoto('shakshuka', `Photo ${step}`, 'nest'),
  discard: async ({ app }) => (app.drafts.discard('shakshuka'), true),
  save: ({ app }) => app.log.save('shakshuka'),
  reset: ({ app }) => app.log.resetProgress(),
  async remove(phone) {
    const [newest] = await wholeLog(phone);
    if (newest) await phone.app.log.remove(newest);
    return true;
  },
  async read({ app }) {
    app.rewards.markRead('pancakes');
    return true;
  },
};

/** All that the cook can see, and every note that is on the device. */
async function outcome(phone) {
  const log = await wholeLog(phone);
  const { eggs, cookCount } = phone.state().progress;
  const drafts = Object.values(phone.state().drafts);
  return {
    eggs,
    cookCount,
    timers: phone.timers().map(({ id }) => id),
    shown: log.map(({ note, photoPath }) => [note, phone.photoStore.files.has(photoPath)]),
    drafts: drafts
      .filter(({ note, photo }) => note || photo)
      .map(({ note, photo }) => [note, phone.photoStore.files.get(photo?.name)]),
    notes: [...new Set(storedText(phone).match(/(Note|Step) \d+\.|Less cumin/g))].sort(),
  };
}

/** Launches and acts, with write number `at` failing or the app dying before it. */
async function run(start, actions, at = Infinity, how = 'kill') {
  const phone = phoneWith(STARTS[start]());
  let writes = 0;
  let die;
  const death = new Promise((resolve) => (die = resolve));
  let isArmed = true;
  let isDead = false;
  const { storage, photoStore } = phone;
  const calls = [
    [storage, 'set'],
    [storage, 'remove'],
    [photoStore, 'keep'],
    [photoStore, 'remove'],
  ] as const;
  for (const [service, name] of calls) {
    const real = service[name];
    service[name] = async (...values) => {
      const number = writes++;
      if (isArmed && how === 'fail' && number === at) throw new Error('The write failed');
      isDead ||= how === 'kill' && number === at;
      if (isArmed && isDead) await new Promise(die);
      return real(...values);
    };
  }

  const done = [];
  async function live() {
    await phone.launch();
    if (how === 'fail') await phone.clock.advance(1000);
    for (const [step, action] of actions.entries()) {
      // A cook who is told that it failed tries again.
      if (!(await ACTIONS[action](phone, step))) await ACTIONS[action](phone, step);
      await settle();
      if (isDead) return;
      done.push(action);
    }
    await phone.clock.advance(5000);
  }
  await Promise.race([live(), death]);
  const counted = writes;
  const beforeRelaunch = how === 'fail' && (await outcome(phone));
  await phone.kill();
  isArmed = false;
  await phone.launch();
  const seen = await outcome(phone);
  // A photo whose copy was cut short belongs to its draft, and must go with it.
  phone.app.drafts.discard('shakshuka');
  await settle();
  const result = { ...seen, photos: phone.photoStore.files.size };
  return {
    writes: counted,
    done: done.length,
    beforeRelaunch: { ...result, ...beforeRelaunch },
    result,
  };
}

test.each(Object.keys(STARTS))(
  'from a %s kitchen, a kill at any write leaves each action whole or undone, and a failure costs nothing',
  (start) => {
    const scripts = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { maxLength: 3 });
    const property = fc.asyncProperty(scripts, async (actions) => {
      const after = [];
      for (let count = 0; count <= actions.length; count++) {
        after.push(await run(start, actions.slice(0, count)));
      }
      const { writes, result } = after.at(-1);
      for (let at = 0; at < writes; at++) {
        const killed = await run(start, actions, at, 'kill');
        const allowed = after.slice(killed.done, killed.done + 2);
        expect(
          allowed.map((clean) => clean.result),
          `a kill at write ${at}`,
        ).toContainEqual(killed.result);

        const failed = await run(start, actions, at, 'fail');
        expect([failed.beforeRelaunch, failed.result], `a failure at write ${at}`).toEqual([
          result,
          result,
        ]);
      }
    });
    const examples = [
      [['type', 'attach', 'save', 'remove', 'remove', 'read', 'attach', 'reset', 'save']],
      [['attach', 'attach', 'discard']],
    ];
    return fc.assert(property, { seed: 20270106, numRuns: 3, examples });
  },
);
