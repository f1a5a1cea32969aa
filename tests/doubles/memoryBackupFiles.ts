/** `saved` holds each backup that was made, and `picked` is the file that the cook will choose. */
export function memoryBackupFiles() {
  const files = {
    saved: [],
    picked: null,
    largestRead: 0,
    async save(_name, fill) {
      const chunks = [];
      await fill(async (bytes) => void chunks.push(bytes));
      files.saved.push(Buffer.concat(chunks));
      return 'shared';
    },
    pick: async () =>
      files.picked && {
        size: files.picked.length,
        async read(offset, length) {
          files.largestRead = Math.max(files.largestRead, length);
          return files.picked.subarray(offset, offset + length);
        },
        close() {},
      },
    async clear() {},
  };
  return files;
}
