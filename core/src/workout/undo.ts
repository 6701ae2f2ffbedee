export interface UndoHistory<Value> {
  past: Value[];
  present: Value;
  future: Value[];
  /** Changes in a row that name the same gesture, such as typing in one field, undo together. */
  gesture?: string;
}

const UNDO_DEPTH = 100;

export const startHistory = <Value>(present: Value): UndoHistory<Value> => ({
  past: [],
  present,
  future: [],
});

export function record<Value>(
  history: UndoHistory<Value>,
  present: Value,
  gesture?: string,
): UndoHistory<Value> {
  const continues = gesture !== undefined && gesture === history.gesture;
  const past = continues ? history.past : [...history.past, history.present].slice(-UNDO_DEPTH);
  return { past, present, future: [], gesture };
}

export function undo<Value>(history: UndoHistory<Value>): UndoHistory<Value> {
  const { past, present, future } = history;
  const previous = past[past.length - 1];
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redo<Value>(history: UndoHistory<Value>): UndoHistory<Value> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
}
