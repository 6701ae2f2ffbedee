import { Decline, type Built, type Notes } from '../answer';
import type { GenerateTask } from '../coach';
import { takeBounds } from '../language/bounds';
import { findCount } from '../language/counts';
import { Reading } from '../language/reading';
import { flatten, is, rewrite, type Tag } from '../language/token';
import { hasWarningSigns } from '../language/warningSigns';
import { compose } from '../outline/compose';
import { nameOf } from '../outline/name';
import { unhonoured } from './audit/audit';
import { noteChoice, noteGuesses } from './audit/guesses';
import { readBack } from './audit/readBack';
import { noteOverlong, noteUnrideable } from './audit/warnings';
import { plan } from './build/plan';
import { readPhrases } from './phrases/phrases';
import { layOut } from './structure/layout';
import { readCircumstances } from './wording/circumstances';
import { applyCorrections } from './wording/corrections';
import { takeRefusals } from './wording/refusals';
import { screenRequest } from './wording/screen';

const NEVER_USED: Tag[] = ['unknown', 'condition', 'relative'];

/** Each stage has a folder: wording -> phrases -> structure -> build -> audit. */
export function generate({ prompt, focus, minutes, ftpWatts }: GenerateTask, notes: Notes): Built {
  if (hasWarningSigns(prompt)) throw new Decline('decline.medical');
  const reading = new Reading(prompt, ftpWatts, notes);
  const meant = applyCorrections(rewrite(reading.tokens, findCount), reading);
  const { bounds, tokens: unbounded } = takeBounds(meant, reading);
  const today = readCircumstances(unbounded, minutes * 60, reading);
  screenRequest(flatten(today), bounds, reading);
  const { unwanted, tokens } = takeRefusals(today, reading);
  const wishes = { focus, unwanted, bounds };

  const phrases = readPhrases(tokens, reading);
  // Laying out reshapes the phrases, and the audit needs them as they were said.
  const layout = layOut(structuredClone(phrases), unwanted, minutes * 60, reading);
  const { outline, style } = plan(layout, wishes, reading);
  const intervals = compose(outline, notes);
  if (phrases.some(({ form }) => form?.style === 'ftpTest' || form?.style === 'rampTest'))
    notes.add('note.test');
  const name = nameOf(intervals, style);
  noteChoice(layout, name, reading);
  noteGuesses(phrases, intervals, reading);
  noteUnrideable(intervals, notes);
  noteOverlong(bounds, intervals, notes);
  reading.leaveOut(...unhonoured(phrases, wishes, intervals));
  // Whatever stage passed over them, these words were never understood.
  reading.leaveOut(...flatten(reading.tokens).filter((word) => is(word, ...NEVER_USED)));
  reading.reportUnused();
  readBack(phrases, outline, intervals, reading);
  return { name, intervals };
}
