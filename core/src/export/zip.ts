import { Zip, ZipPassThrough, deflateSync } from 'fflate';
import { unusedName } from './fileNames';
import type { ExportedFile } from './formats';

type Bytes = ExportedFile['bytes'];

/**
 * The library holds on to every entry until the end, and its own `ZipDeflate` would keep a
 * compressor's buffers alive for each. This entry keeps nothing.
 */
class DeflatedEntry extends ZipPassThrough {
  override compression = 8;

  protected override process(bytes: Bytes) {
    // Ride files are so regular that the fastest level is nearly as small as the slowest.
    this.ondata(null, deflateSync(bytes, { level: 1 }), true);
  }
}

/** Gives an archive's bytes to `write` file by file, so that it is never in memory as a whole. */
export class ZipWriter {
  private readonly names = new Set<string>();
  private readonly zip: Zip;

  constructor(write: (bytes: Bytes) => void) {
    this.zip = new Zip((error, bytes) => {
      if (error) throw error;
      write(bytes);
    });
  }

  add({ name, bytes }: Pick<ExportedFile, 'name' | 'bytes'>) {
    const entry = new DeflatedEntry(unusedName(name, this.names));
    this.names.add(entry.filename);
    this.zip.add(entry);
    entry.push(bytes, true);
  }

  end() {
    this.zip.end();
  }
}
