/** The efforts of a round, so many times over. The last has no `gap` after it. */
const repeated = (rounds, round, gap, gapPct?) =>
  Array.from({ length: rounds }, (_, index) =>
    round.with(-1, { ...round.at(-1), gapPct, gap: index < rounds - 1 ? gap : undefined }),
  ).flat();

// prettier-ignore
const EFFORTS = [
  [60, 130], [90, 124], [120, 120], [180, 116], [240, 110], [300, 106], [360, 100], [480, 102],
  [600, 96], [720, 92], [900, 90], [1200, 84],
];

/** Each kind of main set gives its words, and the efforts that they stand for. */
export function mainSets(pick, { count, time, timed, power, rest, at, comma }) {
  function anySet() {
    const [seconds, pct] = pick(...EFFORTS);
    const reps = seconds >= 900 ? 2 : seconds >= 480 ? pick(2, 3) : pick(4, 5, 6);
    const gap = pick(...[60, 90, 120, 180, 300].filter((sec) => sec <= Math.max(seconds, 120)));
    return { seconds, pct, reps, gap, n: count(reps), long: time(seconds) };
  }

  function intervals() {
    const { seconds, pct, reps, gap, n, long } = anySet();
    const [target, pcts] = power(pct);
    const [gapPct, rpm] = [pick(0, 0, 0, 50, 55, 60), pick(0, 0, 0, 0, 60, 100)];
    const cadence = rpm ? pick(` at ${rpm} rpm`, ` ${rpm}rpm`, `, cadence ${rpm}`) : '';
    const set = pick(
      `${reps}${pick('x', ' x ')}${seconds % 60 ? seconds + 's' : seconds / 60} ${at(target)}`,
      `${n} ${pick('x', 'times', 'intervals of', 'reps of', 'blocks of')} ${long} ${at(target)}`,
      `${n} ${timed(seconds)} efforts at ${target}`,
      `${long} ${at(target)} x${reps}`,
      `${target} for ${long}, ${n} times`,
      `${n} efforts at ${target}${pick(`, ${long} each`, ` for ${long}`)}`,
      `${target} ${reps} x ${long}`,
    );
    const easy = gapPct ? `at ${gapPct}%` : pick('easy', 'recovery', 'rest', 'off');
    const round = [`${long} ${at(target)}${cadence}`, `${time(gap)} ${easy}`];
    const again = pick(`, repeat ${n} times`, ` x${reps}`, `, ${n} rounds`, `. Do that ${n} times`);
    const text = pick(
      set + cadence + comma() + rest(gap, gapPct),
      set + cadence + comma() + rest(gap, gapPct),
      `${set}${cadence} (${rest(gap, gapPct)})`,
      `${reps}x(${round.join(pick(', ', ' + ', ' / '))})`,
      round.join(pick(', ', ' then ', ' / ', ' and ')) + again,
      `${n} ${pick('rounds', 'sets')} of ${round.join(pick(' and ', ' followed by ', ' / '))}`,
      `repeat ${n} times: ${round.join(', ')}`,
    );
    return { text, efforts: repeated(reps, [{ seconds, pcts, rpm }], gap, gapPct) };
  }

  function onOff() {
    const [on, off] = pick([30, 30], [40, 20], [30, 15], [15, 15], [60, 30], [20, 40]);
    const [pct, offPct] = [pick(120, 126, 130), pick(0, 0, 50, 56)];
    const [reps, sets, gap] = [pick(6, 8, 10, 12), pick(1, 2, 3), pick(180, 240, 300)];
    const target = offPct ? pick(`${pct}/${offPct}%`, `${pct}% / ${offPct}%`) : `${pct}%`;
    const steps = [`${time(on)} at ${pct}%`, `${time(off)} ${offPct ? `at ${offPct}%` : 'easy'}`];
    const round = pick(
      `${on}/${off}${pick('', 's')} ${pick('at', '@')} ${target}`,
      `${on} on ${off} off at ${target}`,
      `${time(on)} on / ${time(off)} off at ${target}`,
      steps.join(pick(', ', ' / ')),
      `(${steps.join(pick(', ', ' + '))})`,
    );
    const one = repeated(reps, [{ seconds: on, pcts: [pct] }], off, offPct);
    const [n, m] = [count(reps), count(sets)];
    const once = pick(`${n} x ${round}`, `${round} x ${reps}`, `${round}, ${n} times`);
    if (sets === 1) return { text: once, efforts: one };
    const text = pick(
      `${m} ${pick('sets', 'blocks')} of ${n} ${pick('x', 'reps of')} ${round}`,
      `${sets} x (${reps} x ${round})`,
      `${once}, ${m} sets`,
      `${round}, ${pick(`${m} sets of ${n}`, `${n} reps per set, ${m} sets`)}`,
    );
    const between = `${time(gap)} ${pick('', 'rest ', 'easy ')}between ${pick('', 'the ')}sets`;
    const efforts = repeated(sets, one, gap).map((effort) =>
      // The last rest of a set may or may not be ridden before the long one.
      effort.gap === gap ? { ...effort, gap: undefined } : effort,
    );
    return { text: text + pick(', ', ' with ', '. ') + between, efforts };
  }

  function held() {
    const [seconds, pct] = pick([600, 104], [900, 100], [1200, 96], [1800, 90], [2400, 82]);
    const [target, pcts] = power(pct);
    const text = pick(
      `${time(seconds)} ${pick('at', '@', 'straight at')} ${target}`,
      `${pick('', 'hold ')}${target} for ${time(seconds)}${pick('', ' straight')}`,
      `${pick('a', 'one')} ${timed(seconds)} ${pick('block', 'effort')} at ${target}`,
    );
    return { text, efforts: [{ seconds, pcts }] };
  }

  function overUnders() {
    const [under, over] = pick([120, 60], [60, 60], [180, 60], [120, 120], [90, 30]);
    const [low, high] = [pick(90, 92, 94), pick(106, 110)];
    const [turns, sets, gap] = [pick(2, 3, 4), pick(2, 3), pick(240, 300)];
    const [seconds, n] = [turns * (under + over), count(sets)];
    const round = pick(
      `${time(under)} at ${low}%${pick(', ', ' / ', ' and ')}${time(over)} at ${high}%`,
      `${time(under)} under at ${low}%, ${time(over)} over at ${high}%`,
      `alternating ${time(under)} at ${low}% and ${time(over)} at ${high}%`,
    );
    const text = pick(
      `${sets} x ${time(seconds)} over-unders (${round})`,
      `over-unders ${sets}x${seconds / 60}: ${round}`,
      `${n} sets of ${turns} x (${round})`,
      `${n} ${timed(seconds)} blocks of ${round}`,
      `${n} sets of over unders, ${time(seconds)} each, ${round}`,
    );
    const between = `${time(gap)} ${pick('rest', 'easy between', 'off', 'recovery between sets')}`;
    const steps = [
      { seconds: under, pcts: [low], gap: 0 },
      { seconds: over, pcts: [high] },
    ];
    const efforts = repeated(sets, repeated(turns, steps, 0), gap);
    return { text: text + pick(', ', ' with ', '. ') + between, efforts, isAlone: true };
  }

  function ladder() {
    const [rungs, name] = pick(
      [[1, 2, 3, 2, 1], 'pyramid'],
      [[2, 4, 6, 4, 2], 'pyramid'],
      [[5, 4, 3, 2, 1], 'ladder'],
      [[8, 6, 4], 'ladder'],
    );
    const [[target, pcts], gap] = [power(pick(100, 110)), pick(60, 120, 180)];
    const list = rungs.join(pick('-', '/', ', ', ',')) + pick(' min', ' minutes', "'");
    const text = pick(
      `${name}${pick(' ', ': ', ' of ')}${list} at ${target}`,
      `${list} ${pick(name, 'efforts', 'intervals')} ${at(target)}`,
      `${target} ${name}${pick(', ', ': ', ' ')}${list}`,
      `${rungs.map((rung) => `${rung} min`).join(', ')}, all at ${target}`,
    );
    const efforts = rungs.map((rung) => ({ seconds: rung * 60, pcts, gap }));
    const between = `${time(gap)} ${pick('rests', 'rest', 'easy between', 'recovery between each')}`;
    return { text: text + pick(', ', ' with ', '. ') + between, efforts: repeated(1, efforts) };
  }

  function uneven() {
    const { seconds, pct, reps, gap, n, long } = anySet();
    const [change, powerOf] = pick(
      [`last one at ${pct + 6}%`, (rep) => (rep === reps - 1 ? pct + 6 : pct)],
      [`the final interval at ${pct + 6}%`, (rep) => (rep === reps - 1 ? pct + 6 : pct)],
      [`but the first one at ${pct - 4}%`, (rep) => (rep === 0 ? pct - 4 : pct)],
      [
        `2% ${pick('more', 'higher', 'harder')} each ${pick('time', 'rep')}`,
        (rep) => pct + 2 * rep,
      ],
      [`${pick('adding', 'up', 'increase by')} 5 W each interval`, (rep) => pct + 2 * rep],
    );
    const set = `${n} x ${long} ${at(`${pct}%`)}`;
    const text = pick([set, change, rest(gap)], [set, rest(gap), change]).join(', ');
    const efforts = repeated(reps, [{ seconds }], gap);
    return { text, efforts: efforts.map((effort, rep) => ({ ...effort, pcts: [powerOf(rep)] })) };
  }

  function insideEndurance() {
    const { text, efforts } = pick(intervals, intervals, held)();
    const totalSec = pick(5400, 7200, 10800);
    const [long, kind] = [`${totalSec / 3600} hours`, pick('endurance', 'zone 2', 'Z2', '65%')];
    const ride = pick(
      `${long} ${kind}`,
      `${totalSec / 60} min ${kind}`,
      `ride ${kind} for ${long}`,
    );
    const around = pick(
      `a ${totalSec / 60} min ${kind} ride`,
      `${long} of ${kind}`,
      `a ${kind} ride of ${long}`,
    );
    const place = pick('', '', ' in the middle', ' at the end');
    const both = pick(
      `${ride} ${pick('with', 'including')} ${text}`,
      `${text} ${pick('during', 'in', 'inside')} ${around}`,
    );
    return { text: both + (both.startsWith(ride) ? place : ''), efforts, totalSec, isAlone: true };
  }

  return {
    combinable: [intervals, intervals, intervals, onOff, held, ladder, uneven],
    alone: [overUnders, insideEndurance],
  };
}
