import { readdirSync, readFileSync } from 'node:fs';
import { BASES, change, request } from './ask';

const folder = new URL('cases/', import.meta.url);
const load = (prefix) =>
  readdirSync(folder)
    .filter((file) => file.startsWith(prefix))
    .flatMap((file) => Object.entries(JSON.parse(readFileSync(new URL(file, folder), 'utf8'))));

/** A label such as `r5→r3; @98→@95` is the base workout with those parts of its notation replaced. */
export const rewritten = (base, label) =>
  label.split('; ').reduce((line, change) => {
    const [before, after] = change.split('→');
    if (!line.includes(before)) throw new Error(`${line} has no ${before}`);
    return line.replaceAll(before, after);
  }, base);

export const EDITS = load('edits').flatMap(([base, edits]) =>
  Object.entries(edits).map(([text, label]) => ({
    text,
    label: label.includes('→') ? `\`${rewritten(BASES[base], label)}\`` : label,
    ask: (words) => change(base, words),
  })),
);

const loadRequests = (prefix) =>
  load(prefix).map(([text, label]) => ({ text, label, ask: request }));

export const ORDINARY_REQUESTS = loadRequests('requests');

/** Every model-labelled request and edit. `labels.ts` explains the labels. */
export const CASES = [...ORDINARY_REQUESTS, ...loadRequests('tricky'), ...EDITS];
