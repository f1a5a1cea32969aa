import type * as MediaLibrary from 'expo-media-library';
import { beforeEach, expect, test, vi } from 'vitest';
import { photoLibrary } from '@/services/photos/photoLibrary';

const { request, create } = vi.hoisted(() => ({
  request: vi.fn<typeof MediaLibrary.requestPermissionsAsync>(),
  create: vi.fn<typeof MediaLibrary.Asset.create>(),
}));
vi.mock('expo-media-library', () => ({ requestPermissionsAsync: request, Asset: { create } }));

beforeEach(() => void vi.resetAllMocks());

test('saving asks for write-only access and adds the picture', async () => {
  request.mockResolvedValue({ granted: true });
  expect(await photoLibrary.save('file:///composite.jpg')).toBe('saved');
  expect([request.mock.calls, create.mock.calls]).toEqual([[[true]], [['file:///composite.jpg']]]);
});

test('a refusal saves nothing', async () => {
  request.mockResolvedValue({ granted: false });
  expect(await photoLibrary.save('file:///composite.jpg')).toBe('denied');
  expect(create).not.toHaveBeenCalled();
});

test('a library that fails is an outcome, not a crash', async () => {
  request.mockResolvedValue({ granted: true });
  create.mockRejectedValue(new Error('No space left'));
  expect(await photoLibrary.save('file:///composite.jpg')).toBe('failed');
});
