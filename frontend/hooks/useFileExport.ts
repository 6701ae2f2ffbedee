import type { ExportedFile } from '@smart-trainer/core/export/formats';
import { useState } from 'react';
import { describeFailure } from '@/services/export/describeFailure';
import { handOver } from '@/services/files';

/** `run` makes a file and hands it over. It resolves to why that failed, or to null. */
export function useFileExport() {
  const [busy, setBusy] = useState(false);

  async function run(makeFile: () => Promise<ExportedFile>) {
    setBusy(true);
    try {
      await handOver(await makeFile().finally(() => setBusy(false)));
      return null;
    } catch (error) {
      return describeFailure(error);
    }
  }

  return { busy, run };
}
