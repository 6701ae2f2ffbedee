import type { Clock } from '../../clock';
import { OP_CODES, parseControlAnswer, type ControlResult } from '../characteristics/controlPoint';
import type { Connection } from '../transport';

const ANSWER_LIMIT_MS = 3000;
/** Some consoles ask the rider before they grant control. */
const GRANT_LIMIT_MS = 5000;

/** `unanswered` reached the trainer and may have been obeyed; `unsent` did not. */
export type Outcome = ControlResult | 'unanswered' | 'unsent';

/** Pairs each command with its answer. The caller sends one command at a time. */
export class ControlPointChannel {
  private isOpen = false;
  private writing: Promise<void> | null = null;
  private pending: { opCode: number | undefined; answer(result: ControlResult): void } | null =
    null;

  constructor(
    private readonly connection: Connection,
    private readonly clock: Clock,
    /** Called for a refusal that comes after its command was given up on. */
    private readonly onLateRefusal: () => void,
  ) {}

  send(command: Uint8Array): Promise<Outcome> {
    return this.isOpen ? this.write(command) : this.openAndWrite(command);
  }

  /** A trainer rejects every command until its answers are subscribed to. */
  private async openAndWrite(command: Uint8Array): Promise<Outcome> {
    try {
      await this.connection.subscribe('controlPoint', (bytes) => this.receive(bytes));
    } catch {
      return 'unsent';
    }
    this.isOpen = true;
    return this.write(command);
  }

  private write(command: Uint8Array) {
    const opCode = command[0];
    return new Promise<Outcome>((resolve) => {
      let isAcknowledged = false;
      let result: ControlResult | null = null;
      const finish = (outcome: Outcome) => {
        cancelTimer();
        if (this.pending === pending) this.pending = null;
        resolve(outcome);
      };
      // The answer can come before the write's own acknowledgement, and both are needed.
      const pending = {
        opCode,
        answer(answered: ControlResult) {
          result = answered;
          if (isAcknowledged) finish(result);
        },
      };
      this.pending = pending;
      const transmit = () => {
        if (this.pending !== pending) return;
        this.writing = this.connection.write('controlPoint', command).then(
          () => {
            this.writing = null;
            isAcknowledged = true;
            if (result) finish(result);
          },
          () => {
            this.writing = null;
            finish('unsent');
          },
        );
      };
      // A write that was given up on may still be under way, and must not land after this one.
      if (this.writing) void this.writing.then(transmit);
      else transmit();
      const limitMs = opCode === OP_CODES.requestControl ? GRANT_LIMIT_MS : ANSWER_LIMIT_MS;
      const cancelTimer = this.clock.after(limitMs, () =>
        finish(isAcknowledged ? 'unanswered' : 'unsent'),
      );
    });
  }

  private receive(bytes: Uint8Array) {
    const answer = parseControlAnswer(bytes);
    if (!answer) return;
    if (this.pending?.opCode === answer.requestOpCode) this.pending.answer(answer.result);
    else if (answer.result !== 'success') this.onLateRefusal();
  }
}
