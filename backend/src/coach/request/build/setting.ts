import type { Focus } from '@smart-trainer/core/account/limits';
import type { Notes } from '../../answer';
import type { Bounds } from '../../language/bounds';
import type { Token } from '../../language/token';
import type { Layout } from '../structure/layout';
import type { Unwanted } from '../wording/refusals';

/** What limits the coach's choices. */
export interface Wishes {
  focus: Focus;
  /** Each with the words that ruled it out. */
  unwanted: Map<Unwanted, Token>;
  bounds: Bounds;
}

/** What a request settles for all of its steps. */
export interface Setting extends Wishes {
  defaults: Layout['defaults'];
  /** Shortens the rests that the coach chooses, when time is tight. */
  restScale: number;
  notes: Notes;
}
