// Stands in for expo-file-system and expo-sharing, with the refusals of their native code.
import { Buffer } from 'node:buffer';

export const disk = {
  folders: new Set<string>(),
  files: new Map<string, Buffer>(),
  openHandles: 0,
  freeBytes: Infinity,
  shared: [] as { uri: string; mimeType: string; bytes: Buffer }[],
};

export const Paths = { cache: { uri: 'file:///cache' } };

export class Directory {
  uri: string;
  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}/${name}`;
  }
  get exists() {
    return disk.folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    disk.folders.add(this.uri);
  }
  delete() {
    if (!disk.folders.delete(this.uri)) throw new Error('It does not exist');
    for (const uri of disk.files.keys()) if (uri.startsWith(this.uri)) disk.files.delete(uri);
  }
}

export class File {
  uri: string;
  folder: Directory;
  constructor(folder: Directory, name: string) {
    this.folder = folder;
    this.uri = `${folder.uri}/${name}`;
  }
  create({ overwrite = false } = {}) {
    if (!this.folder.exists) throw new Error('Its folder does not exist');
    if (disk.files.has(this.uri) && !overwrite) throw new Error('It already exists');
    disk.files.set(this.uri, Buffer.alloc(0));
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('It does not exist');
  }
  open() {
    disk.openHandles++;
    return {
      writeBytes: (bytes: Uint8Array) => {
        if ((disk.freeBytes -= bytes.length) < 0) throw new Error('No space left on device');
        disk.files.set(this.uri, Buffer.concat([disk.files.get(this.uri)!, bytes]));
      },
      close: () => void disk.openHandles--,
    };
  }
}

/** Never settles, as on iOS when the rider backs out of the app that they picked. */
export function shareAsync(uri: string, { mimeType }: { mimeType: string }) {
  disk.shared.push({ uri, mimeType, bytes: disk.files.get(uri)! });
  return new Promise(() => {});
}
