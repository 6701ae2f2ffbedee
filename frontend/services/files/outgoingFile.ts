import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { CreateOutgoingFile } from './outgoingFile.types';

let folder: Directory | undefined;

/** Another app may read a file long after the share sheet closes, so files stay for one launch. */
function outgoingFolder() {
  if (!folder) {
    const leftovers = new Directory(Paths.cache, 'outgoing');
    if (leftovers.exists) leftovers.delete();
    folder = leftovers;
  }
  // The system may empty the cache at any time.
  folder.create({ idempotent: true });
  return folder;
}

export const createOutgoingFile: CreateOutgoingFile = (name, mimeType) => {
  const file = new File(outgoingFolder(), name);
  file.create({ overwrite: true });
  // On iOS a full disk is an error through a handle, but a crash through `file.write`'s append.
  const handle = file.open();
  return {
    write: (bytes) => handle.writeBytes(bytes),
    async handOver() {
      handle.close();
      // On iOS this never settles if the rider picks an app and then backs out of it.
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
    discard() {
      handle.close();
      file.delete();
    },
  };
};
