import type { Interval } from '@smart-trainer/core/workout/intervals';
import type { CoachAnswer } from './coach';
import { say } from './messages';

type Message = Parameters<typeof say>;

/** Thrown from any depth to stop and tell the rider why. */
export class Decline extends Error {
  constructor(...message: Message) {
    super(say(...message));
  }
}

/** What the rider should know about an answer. Each thing is said once. */
export class Notes {
  readonly lines = new Set<string>();

  /** Wording is slow, and a long request gives the same note many times. */
  private readonly worded = new Set<string>();

  add(...message: Message) {
    const key = JSON.stringify(message);
    if (!this.worded.has(key)) this.lines.add(say(...message));
    this.worded.add(key);
  }
}

export interface Built {
  name: string;
  intervals: Interval[];
}

export function answerWith(build: (notes: Notes) => Built): CoachAnswer {
  const notes = new Notes();
  try {
    return { declined: false, ...build(notes), notes: [...notes.lines] };
  } catch (error) {
    if (error instanceof Decline) return { declined: true, reason: error.message };
    throw error;
  }
}
