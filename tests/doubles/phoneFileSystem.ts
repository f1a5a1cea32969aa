// Stands in for expo-file-system on a real folder. It follows the Android source, the harsher of
// the two: a download is written straight into its target and a failure leaves that behind.
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type * as Expo from 'expo-file-system';

const PROGRESS_INTERVAL_MS = 100;

export const phoneDisk = { documents: '', cache: '', picked: '', isFull: false };

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

class Entry {
  path: string;

  constructor(...parts: (string | Entry)[]) {
    this.path = join(...parts.map((part) => (typeof part === 'string' ? part : part.path)));
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
}

export class File
  extends Entry
  implements Pick<Expo.File, 'uri' | 'name' | 'exists' | 'bytes' | 'delete'>
{
  static async downloadFileAsync(url: string, target: File, options?: Expo.DownloadOptions) {
    const reply = await fetch(url, { signal: options?.signal });
    if (!reply.ok || !reply.body) {
      await reply.body?.cancel();
      throw new Error(`response has status: ${reply.status}`);
    }
    if (target.exists && !options?.idempotent) throw new Error('Destination already exists');
    fs.writeFileSync(target.path, '');
    const totalBytes = Number(reply.headers.get('Content-Length') ?? -1);
    let bytesWritten = 0;
    let reportedAt = 0;
    for await (const chunk of reply.body) {
      if (phoneDisk.isFull) throw new Error('write failed: ENOSPC (No space left on device)');
      fs.appendFileSync(target.path, chunk);
      bytesWritten += chunk.length;
      if (Date.now() - reportedAt < PROGRESS_INTERVAL_MS) continue;
      reportedAt = Date.now();
      options?.onProgress?.({ bytesWritten, totalBytes });
    }
    options?.onProgress?.({ bytesWritten, totalBytes: bytesWritten });
    return new File(target);
  }
  static async pickFileAsync() {
    return { result: new File(phoneDisk.picked), canceled: false };
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  /** Throws when there is no file, as on iOS. */
  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: 0,
      size: fs.statSync(this.path).size,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes: Uint8Array) => void fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
  async copy(target: File) {
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  /** Throws when there is no file. */
  delete() {
    fs.unlinkSync(this.path);
  }
  /** Afterwards this object stands for the target. */
  async move(target: File, options?: Expo.RelocationOptions) {
    if (target.exists && !options?.overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
}

export class Directory extends Entry implements Pick<Expo.Directory, 'create'> {
  create(options?: Expo.DirectoryCreateOptions) {
    if (!(this.exists && options?.idempotent)) fs.mkdirSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  /** Throws when there is no folder. */
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const Paths = {
  get cache() {
    return new Directory(phoneDisk.cache);
  },
  get document() {
    return new Directory(phoneDisk.documents);
  },
};
