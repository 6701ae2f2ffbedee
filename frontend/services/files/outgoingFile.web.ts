import type { CreateOutgoingFile } from './outgoingFile.types';

/** A download has begun reading well before this, even behind a "Save as" dialog. */
const KEEP_URL_MS = 60_000;

export const createOutgoingFile: CreateOutgoingFile = (name, mimeType) => {
  // A Blob's bytes belong to the browser, which moves them to disk when they grow large.
  const parts: Blob[] = [];
  return {
    write: (bytes) => void parts.push(new Blob([bytes])),
    async handOver() {
      const file = new Blob(parts.splice(0), { type: mimeType });
      // A Blob that found no room only says so when it is read.
      await file.slice(-1).arrayBuffer();
      const href = URL.createObjectURL(file);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
    },
    discard: () => void parts.splice(0),
  };
};
