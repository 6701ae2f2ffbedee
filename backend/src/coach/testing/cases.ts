import { readdirSync, readFileSync } from 'node:fs';
import { change, request } from './ask';

const folder = new URL('cases/', import.meta.url);
const load = (prefix) =>
  readdirSync(folder)
    .filter((file) => file.startsWith(prefix))
    .flatMap((file) => Object.entries(JSON.parse(readFileSync(new URL(file, folder), 'utf8'))));

/** Every model-labelled request and edit. `labels.ts` explains the labels. */
export const CASES = [
  ...load('requests').map(([text, label]) => ({ text, label, ask: request })),
  ...load('edits').flatMap(([base, edits]) =>
    Object.entries(edits).map(([text, label]) => ({
      text,
      label,
      ask: (words) => change(base, words),
    })),
  ),
];
