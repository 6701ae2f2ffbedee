import type { ExportedFile } from '@smart-trainer/core/export/formats';
import { createOutgoingFile } from './outgoingFile';

/** The share sheet on a phone, a download on desktop. Keep nothing busy until it settles. */
export async function handOver({ name, mimeType, bytes }: ExportedFile) {
  const file = createOutgoingFile(name, mimeType);
  try {
    file.write(bytes);
  } catch (error) {
    file.discard();
    throw error;
  }
  await file.handOver();
}
