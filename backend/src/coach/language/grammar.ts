import {
  createToken,
  createTokenInstance,
  EmbeddedActionsParser,
  Lexer,
  type IToken,
  type TokenType,
} from 'chevrotain';
import { is, merged, valueOf, type Token } from './token';

const kind = (name: string, ...categories: TokenType[]) =>
  createToken({ name, pattern: Lexer.NA, categories });

/** Anything that may stand on its own. */
const Single = kind('Single');
const Open = kind('Open');
const Close = kind('Close');
const Numeral = kind('Numeral');
const Clock = kind('Clock');
const Fraction = kind('Fraction', Single);
const Unit = kind('Unit', Single);
const And = kind('And', Single);

const KINDS: Partial<Record<Token['tag'], TokenType>> = {
  open: Open,
  close: Close,
  number: Numeral,
  time: Clock,
  fraction: Fraction,
  unit: Unit,
  and: And,
};

const tokenOf = (parsed: IToken) => parsed.payload as Token;
const HOUR = 3600;

/**
 * text     = item*
 * item     = group | quantity | clock | word
 * group    = "(" item* ")"?
 * quantity = number (unit (fraction | "and"? number unit?)?)?     an hour and a half, 1h45, 1'30"
 * number   = numeral fraction?                                    two and a half
 * clock    = m:ss unit?                                           2:30, 1:30 h
 */
class Grammar extends EmbeddedActionsParser {
  constructor() {
    super([Single, Open, Close, Numeral, Clock, Fraction, Unit, And], { maxLookahead: 1 });
    this.performSelfAnalysis();
  }

  readonly text = this.RULE('text', (): Token[] => {
    const items: Token[] = [];
    this.MANY(() => {
      const item = this.OR([
        { ALT: () => this.SUBRULE(this.group) },
        { ALT: () => this.SUBRULE(this.quantity) },
        { ALT: () => this.SUBRULE(this.clock) },
        { ALT: () => tokenOf(this.CONSUME(Single)) },
      ]);
      items.push(item);
    });
    return items;
  });

  private readonly group = this.RULE('group', (): Token => {
    const open = tokenOf(this.CONSUME(Open));
    const inner = this.SUBRULE(this.text);
    const close = this.OPTION(() => tokenOf(this.CONSUME(Close)));
    return this.ACTION(() => merged(open, close ?? inner.at(-1) ?? open, { tag: 'group', inner }));
  });

  private readonly clock = this.RULE('clock', (): Token => {
    const clock = tokenOf(this.CONSUME(Clock));
    const unit = this.OPTION({
      GATE: () => this.peek(1)?.measure === 'time' || this.peek(1)?.measure === 'otherUnit',
      DEF: () => tokenOf(this.CONSUME(Unit)),
    });
    return this.ACTION(() => {
      if (!unit) return clock;
      const scale = valueOf(unit) === HOUR && clock.doubt ? 60 : 1;
      const values = [valueOf(clock) * scale];
      return merged(clock, unit, { tag: unit.measure, values, doubt: undefined });
    });
  });

  private readonly number = this.RULE('number', (): Token => {
    const whole = tokenOf(this.CONSUME(Numeral));
    const part = this.OPTION(() => tokenOf(this.CONSUME(Fraction)));
    return this.ACTION(() =>
      merged(whole, part ?? whole, { values: [valueOf(whole) + valueOf(part)] }),
    );
  });

  private readonly quantity = this.RULE('quantity', (): Token => {
    const number = this.SUBRULE(this.number);
    const measured = this.OPTION(() => {
      const unit = tokenOf(this.CONSUME(Unit));
      const tail = this.OPTION2({
        GATE: () => this.hasTail(unit),
        DEF: () => this.SUBRULE(this.tail),
      });
      return this.ACTION(() => {
        const values = [(valueOf(number) + valueOf(tail)) * valueOf(unit)];
        if (unit.measure === 'time') values[0] = Math.round(values[0] ?? 0);
        return merged(number, tail ?? unit, { tag: unit.measure, values, doubt: unit.doubt });
      });
    });
    return measured ?? number;
  });

  /** The smaller part of a time, as a fraction of the larger unit. */
  private readonly tail = this.RULE('tail', (): Token =>
    this.OR([
      { ALT: () => tokenOf(this.CONSUME(Fraction)) },
      {
        ALT: () => {
          this.OPTION(() => this.CONSUME(And));
          const number = tokenOf(this.CONSUME(Numeral));
          const unit = this.OPTION2(() => tokenOf(this.CONSUME(Unit)));
          return this.ACTION(() =>
            merged(number, unit ?? number, { values: [valueOf(number) / 60] }),
          );
        },
      },
    ]),
  );

  private peek(distance: number) {
    return this.LA(distance).payload as Token | undefined;
  }

  /** "1 h 30 min" is one time. "2 h 3x15" and "4x2 min 30 s rest" are not. */
  private hasTail(unit: Token) {
    if (unit.measure !== 'time' || valueOf(unit) === 1) return false;
    if (is(this.peek(1), 'fraction')) return true;
    const skip = is(this.peek(1), 'and') ? 1 : 0;
    const [number, next, further] = [1, 2, 3].map((distance) => this.peek(distance + skip));
    if (!number || !is(number, 'number') || valueOf(number) >= 60) return false;
    const isTight = number.from === unit.to;
    if (is(next, 'unit')) {
      const isSmaller = next?.measure === 'time' && valueOf(next) * 60 === valueOf(unit);
      const isRest = is(further, 'rest', 'rests', 'recovery', 'off', 'easy', 'between');
      const isAnotherStep =
        is(further, 'reps', 'warmup', 'cooldown') ||
        ((isRest || is(further, 'on')) && is(this.peek(-2), 'x'));
      return isSmaller && (isTight || !isAnotherStep);
    }
    if (is(next, 'x', 'times', 'slash', 'reps', 'sets', 'number', 'on')) return false;
    const isRound = valueOf(number) >= 10 && valueOf(number) % 5 === 0;
    const isOwnStep =
      valueOf(unit) === HOUR
        ? skip > 0 && is(next, 'at', 'level', 'easy')
        : skip > 0 || (!!next && !is(next, 'at', 'comma'));
    return isTight || (isRound && !isOwnStep);
  }
}

const grammar = new Grammar();
const DEEPEST = 4;

/** A bracket that closes nothing, or is nested past all sense, only separates. */
function balanced(tokens: Token[]): Token[] {
  let depth = 0;
  return tokens.map((token) => {
    const change = Number(is(token, 'open')) - Number(is(token, 'close'));
    if (depth + change < 0 || depth + change > DEEPEST) return { ...token, tag: 'comma' };
    depth += change;
    return token;
  });
}

/** Joins numbers to their units, and brackets to what they hold. Any run of tokens parses. */
export function parse(tokens: Token[]): Token[] {
  grammar.input = balanced(tokens).map((token) => ({
    ...createTokenInstance(KINDS[token.tag] ?? Single, '', token.from, token.to, 0, 0, 0, 0),
    payload: token,
  }));
  return grammar.text();
}
