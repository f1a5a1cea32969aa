import { Directory, File, Paths } from 'expo-file-system';

export function deleteIfThere(file: File) {
  if (file.exists) file.delete();
}

/** A folder of pictures in the app's documents. Its path is looked up each time, as it can change. */
export function documentFolder(name: string) {
  const fileAt = (file: string) => new File(Paths.document, name, file);

  function create() {
    const folder = new Directory(Paths.document, name);
    folder.create({ idempotent: true });
    return folder;
  }

  return {
    fileAt,
    create,
    async open(file: string) {
      const { exists, uri } = fileAt(file);
      return exists ? { uri, release() {} } : null;
    },
    list: async () =>
      create()
        .list()
        .map((entry) => entry.name),
    remove: async (file: string) => deleteIfThere(fileAt(file)),
  };
}
