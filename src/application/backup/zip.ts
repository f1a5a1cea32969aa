import { Inflate, strFromU8, Zip, ZipPassThrough } from 'fflate/browser';
import type { PickedFile, WriteBytes } from '@/services/backups/types';
import type { Bytes } from '@/services/files/types';
import { BackupError } from './manifest';

/** Writes one file at a time, uncompressed, since photos do not shrink. */
export function createZipWriter(write: WriteBytes) {
  const chunks: Bytes[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  async function drain() {
    for (const chunk of chunks.splice(0)) await write(chunk);
  }
  return {
    add(name: string, bytes: Uint8Array) {
      const file = new ZipPassThrough(name);
      zip.add(file);
      file.push(bytes, true);
      return drain();
    },
    end() {
      zip.end();
      return drain();
    },
  };
}

export interface ZipEntry {
  name: string;
  /** Unpacked, as the zip claims. */
  size: number;
  /** Rejects unless the content has that size and its checksum. */
  read(): Promise<Bytes>;
}

// Record lengths and field offsets are those of the zip format (PKWARE's APPNOTE, section 4.3).
const END = { signature: 0x06054b50, length: 22, longestComment: 0xffff };
const DIRECTORY_HEADER_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;
const MOST_DIRECTORY_BYTES = 16 * 2 ** 20;
const STORED = 0;
const ENCRYPTED_FLAG = 1;
const ZIP64_MARK = 0xffffffff;
/** Deflate expands a thousandfold at most, so a false size is found out within 16 MB. */
const INFLATE_STEP = 16 * 2 ** 10;

async function readRecord(file: PickedFile, offset: number, length: number) {
  const bytes = await file.read(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    bytes,
    short: (at: number) => view.getUint16(at, true),
    long: (at: number) => view.getUint32(at, true),
  };
}

function inflate(packed: Bytes, size: number) {
  const bytes = new Uint8Array(size);
  let length = 0;
  const stream = new Inflate((chunk) => {
    // This throws once there is more than `size`.
    bytes.set(chunk, length);
    length += chunk.length;
  });
  for (let at = 0; at < packed.length; at += INFLATE_STEP) {
    stream.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
  }
  return bytes;
}

/** fflate works out a CRC only for a file that it packs. */
function checksumOf(bytes: Bytes) {
  const file = new ZipPassThrough('');
  file.ondata = () => {};
  file.push(bytes, true);
  return file.crc >>> 0;
}

/**
 * Lists a zip from the directory at its end, and rejects if it has none. fflate's own readers will
 * not do: one needs the whole zip in memory, and the other can mistake a photo's bytes for a header.
 */
export async function listZip(file: PickedFile): Promise<ZipEntry[]> {
  const tailLength = Math.min(file.size, END.length + END.longestComment);
  const tail = await readRecord(file, file.size - tailLength, tailLength);
  let end = tailLength - END.length;
  while (end >= 0 && tail.long(end) !== END.signature) end--;
  if (end < 0) throw new Error('The zip has no directory');
  if (tail.long(end + 16) === ZIP64_MARK) throw new BackupError('unsupported');
  const directoryLength = Math.min(tail.long(end + 12), MOST_DIRECTORY_BYTES);
  const { bytes, short, long } = await readRecord(file, tail.long(end + 16), directoryLength);

  let next = 0;
  return Array.from({ length: tail.short(end + 10) }, () => {
    const at = next;
    if (short(at + 8) & ENCRYPTED_FLAG) throw new BackupError('unsupported');
    const [method, checksum, offset] = [short(at + 10), long(at + 16), long(at + 42)];
    const [packedSize, size] = [long(at + 20), long(at + 24)];
    const nameEnd = at + DIRECTORY_HEADER_LENGTH + short(at + 28);
    next = nameEnd + short(at + 30) + short(at + 32);

    async function read() {
      const header = await readRecord(file, offset, LOCAL_HEADER_LENGTH);
      const start = offset + LOCAL_HEADER_LENGTH + header.short(26) + header.short(28);
      const packed = await file.read(start, Math.min(packedSize, 2 * size + INFLATE_STEP));
      const content = method === STORED ? packed : inflate(packed, size);
      if (content.length !== size || checksumOf(content) !== checksum) throw new Error('Bad CRC');
      return content;
    }
    const name = strFromU8(bytes.subarray(at + DIRECTORY_HEADER_LENGTH, nameEnd));
    // Windows PowerShell writes backslashes.
    return { name: name.replaceAll('\\', '/'), size, read };
  });
}
