import { strToU8 } from 'fflate';

/**
 * Gathers text as UTF-8. Most of a long file is the same few tags, and copying them ready-encoded
 * is several times faster than joining megabytes of string and encoding that.
 */
export class TextBuffer {
  private bytes = new Uint8Array(64 * 1024);
  private length = 0;

  add(text: string) {
    this.addEncoded(strToU8(text));
  }

  /** `ascii`, such as a number or a time, follows the encoded part. */
  addEncoded(encoded: Uint8Array, ascii = '') {
    const start = this.length + encoded.length;
    const end = start + ascii.length;
    if (end > this.bytes.length) {
      const larger = new Uint8Array(end * 2);
      larger.set(this.bytes);
      this.bytes = larger;
    }
    const { bytes } = this;
    bytes.set(encoded, this.length);
    for (let at = start; at < end; at++) bytes[at] = ascii.charCodeAt(at - start);
    this.length = end;
  }

  finish() {
    return this.bytes.slice(0, this.length);
  }
}
