export type Bytes = Uint8Array<ArrayBuffer>;

/** A file on its way out of the app. What is written leaves the app's memory at once. */
export interface OutgoingFile {
  write(bytes: Bytes): void;
  /** The share sheet on a phone, a download on desktop. Keep nothing busy until it settles. */
  handOver(): Promise<void>;
  discard(): void;
}

export type CreateOutgoingFile = (name: string, mimeType: string) => OutgoingFile;
