import { afterEach, expect, it, vi } from 'vitest';
import { keepAwake as onPhone } from '@/services/keepAwake/keepAwake';
import { keepAwake as inBrowser } from '@/services/keepAwake/keepAwake.web';

const tags = vi.hoisted(() => new Set());

vi.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void tags.add(tag),
  deactivateKeepAwake: async (tag) => void tags.delete(tag),
}));

afterEach(() => void vi.unstubAllGlobals());

it('keeps a phone awake until the last of two screens lets go', () => {
  const [first, second] = [onPhone(), onPhone()];
  first();
  expect(tags.size).toBe(1);
  second();
  expect(tags.size).toBe(0);
});

it('gives back the locks that a browser grants after the screen was left', async () => {
  const grants = [];
  const release = vi.fn();
  vi.stubGlobal('document', new EventTarget());
  vi.stubGlobal('navigator', {
    wakeLock: { request: () => new Promise((grant) => grants.push(grant)) },
  });
  const stop = inBrowser();
  document.dispatchEvent(new Event('click'));
  stop();
  document.dispatchEvent(new Event('click'));
  expect(grants).toHaveLength(2);
  grants.forEach((grant) => grant({ released: false, release }));
  await vi.waitFor(() => expect(release).toHaveBeenCalledTimes(2));
});
