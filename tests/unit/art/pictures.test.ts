import { readdirSync, readFileSync, statSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { findPictures } from '../../../art/pipeline/catalogue';
import {
  BUNDLED_FOLDER,
  fromRoot,
  picturesIn,
  REMOTE_FOLDER,
  storedPictures,
} from '../../../art/pipeline/folders';
import { MAX_BYTES } from '../../../art/pipeline/render';
import { bundledManifest, hashOf, remoteManifest } from '../../../art/pipeline/store';

const MAX_TOTAL_BYTES = 8_000_000;

const frames = readdirSync(fromRoot('assets/frames')).map((name) =>
  fromRoot('assets/frames', name),
);
const manifest = (name: string) => readFileSync(fromRoot('src/content/pictures', name), 'utf8');

describe('the committed pictures', () => {
  it('carry their real hash in their name when remote', () => {
    for (const { file, hash } of picturesIn(REMOTE_FOLDER)) {
      expect(hash, file).toBe(hashOf(readFileSync(file)));
    }
  });

  it('are the ones that the manifests list', () => {
    expect(manifest('bundled.ts')).toBe(bundledManifest());
    expect(manifest('remote.json')).toBe(remoteManifest());
  });

  it('match the scenes one to one, each in its folder and at its size', async () => {
    const expected = (await findPictures([])).map(
      ({ key, bundled, format }) => `${key} ${bundled} ${format.width}x${format.height}`,
    );
    const stored = storedPictures().map(async ({ key, file }) => {
      const { width, height } = await sharp(file).metadata();
      return `${key} ${file.startsWith(BUNDLED_FOLDER)} ${width}x${height}`;
    });
    expect((await Promise.all(stored)).sort()).toEqual(expected.sort());
  });

  it('stay within the size limits', () => {
    const files = [...storedPictures().map(({ file }) => file), ...frames];
    expect(files.filter((file) => statSync(file).size > MAX_BYTES)).toEqual([]);
    expect(files.reduce((sum, file) => sum + statSync(file).size, 0)).toBeLessThan(MAX_TOTAL_BYTES);
  });

  it('leave the middle of every frame clear', async () => {
    for (const frame of frames) {
      const middle = { left: 240, top: 240, width: 600, height: 600 };
      const alpha = await sharp(frame).extract(middle).extractChannel('alpha').raw().toBuffer();
      expect(
        alpha.every((value) => value === 0),
        frame,
      ).toBe(true);
    }
  });
});
