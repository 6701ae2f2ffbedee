import { MIME_TYPES, type RideFormat } from '@smart-trainer/core/export/formats';
import type { RideOverview } from '@smart-trainer/core/ride/schema';
import { format as formatDay } from 'date-fns/format';
import { useEffect, useRef, useState } from 'react';
import { archiveRides, type LeftOut } from '@/services/export/archive';
import { describeFailure } from '@/services/export/describeFailure';
import { createOutgoingFile } from '@/services/files/outgoingFile';
import type { OutgoingFile } from '@/services/files/outgoingFile.types';
import { loadRide } from '@/services/records';

export type ExportAllState =
  | { status: 'running'; done: number; total: number }
  | { status: 'finished'; total: number; leftOut: LeftOut<RideOverview>[] }
  | { status: 'failed'; reason: string };

/** `dismiss` cancels an export that is running, and so does signing out. */
export function useExportAll() {
  const [state, setState] = useState<ExportAllState | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(rides: readonly RideOverview[], format: RideFormat) {
    const { signal } = (running.current = new AbortController());
    const total = rides.length;
    let unfinished: OutgoingFile | null = null;
    setState({ status: 'running', done: 0, total });
    try {
      const name = `rides-${formatDay(new Date(), 'yyyy-MM-dd-HHmmss')}-${format}.zip`;
      const file = (unfinished = createOutgoingFile(name, MIME_TYPES.zip));
      const leftOut = await archiveRides({
        rides,
        format,
        signal,
        load: ({ id }) => loadRide(id),
        write: file.write,
        onProgress: (done) => setState({ status: 'running', done, total }),
      });
      if (signal.aborted) return;
      setState({ status: 'finished', total, leftOut });
      if (leftOut.length === total) return;
      unfinished = null;
      await file.handOver();
    } catch (error) {
      if (!signal.aborted) setState({ status: 'failed', reason: describeFailure(error) });
    } finally {
      unfinished?.discard();
    }
  }

  function dismiss() {
    running.current?.abort();
    setState(null);
  }

  return { state, start, dismiss };
}
