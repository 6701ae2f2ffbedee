// Readers that share no code with our writers. Garmin's licence allows this use and no other:
// never bundle it, and never time it.
import assert from 'node:assert/strict';
import { Decoder, Stream } from '@garmin/fitsdk';
import { XMLParser } from 'fast-xml-parser';
import FitParser from 'fit-file-parser';

/** Lists of messages by kind, such as `recordMesgs`, and `order`: each one's number, in turn. */
export function readWithGarmin(bytes: Uint8Array): any {
  assert(new Decoder(Stream.fromByteArray(bytes)).checkIntegrity(), 'header, size and checksums');
  const order: { number: number; timestamp?: Date }[] = [];
  const { messages, errors } = new Decoder(Stream.fromByteArray(bytes)).read({
    mesgListener: (number, { timestamp }: any) => order.push({ number, timestamp }),
  });
  assert.deepEqual(errors, []);
  return { ...messages, order };
}

export const readWithFitParser = (bytes: Uint8Array): Promise<any> =>
  new FitParser({ force: false, mode: 'list' }).parseAsync(Uint8Array.from(bytes).buffer);

/** Throws unless the bytes are valid UTF-8. A byte-order mark is kept. */
export const textOf = (bytes: Uint8Array) =>
  new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => ['Lap', 'Track', 'Trackpoint'].includes(name),
  tagValueProcessor: (name, value) => (name === 'Notes' ? undefined : value),
});

/** The Activity element, with the Author and every Trackpoint beside its own children. */
export function readTcx(bytes: Uint8Array): any {
  const { Activities, Author } = xml.parse(textOf(bytes), true).TrainingCenterDatabase;
  const tracks = Activities.Activity.Lap.flatMap((lap: any) => lap.Track);
  const points = tracks.flatMap((track: any) => track.Trackpoint);
  return { ...Activities.Activity, Author, points };
}
