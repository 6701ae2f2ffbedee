import { Decline, type Built, type Notes } from '../answer';
import type { GenerateTask } from '../coach';
import { takeBounds } from '../language/bounds';
import { findCount } from '../language/counts';
import { hasWarningSigns, Reading } from '../language/reading';
import { flatten, rewrite } from '../language/token';
import { compose } from '../outline/compose';
import { nameOf } from '../outline/name';
import { missingFigures } from './audit';
import { readCircumstances } from './circumstances';
import { layOut } from './layout';
import { plan } from './plan';
import { takeRefusals } from './refusals';
import { screenRequest } from './screen';

/** Words -> tokens -> phrases -> layout -> outline -> intervals. */
export function generate({ prompt, focus, minutes, ftpWatts }: GenerateTask, notes: Notes): Built {
  const reading = new Reading(prompt, ftpWatts, notes);
  if (hasWarningSigns(reading)) throw new Decline('decline.medical');
  const { bounds, tokens: unbounded } = takeBounds(reading.tokens, reading);
  const today = readCircumstances(rewrite(unbounded, findCount), reading);
  screenRequest(flatten(today), reading);
  const { unwanted, tokens } = takeRefusals(today, reading);
  const layout = layOut(tokens, minutes * 60, reading);
  const { outline, style } = plan(layout, { focus, unwanted, bounds }, minutes * 60, reading);
  const intervals = compose(outline, notes);
  if (style === 'ftpTest' || style === 'rampTest') notes.add('note.test');
  reading.leaveOut(...missingFigures(tokens, intervals, ftpWatts));
  reading.reportUnused();
  return { name: nameOf(intervals, style), intervals };
}
