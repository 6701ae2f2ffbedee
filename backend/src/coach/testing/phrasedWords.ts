import { RIDER } from './ask';

const NUMBERS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
const RIDE_TIMES = { 3600: 'an hour', 4500: '1h15', 5400: 'an hour and a half', 7200: '2 hours' };
const LEVELS = [
  { pcts: [106, 120], names: ['VO2', 'VO2 max', 'zone 5', 'Z5'] },
  { pcts: [95, 105], names: ['threshold', 'FTP', 'zone 4', 'Z4'] },
  { pcts: [88, 94], names: ['sweet spot', 'sweetspot'] },
  { pcts: [76, 87], names: ['tempo', 'Z3', 'zone 3'] },
];

/** The ways to write each figure of a workout. */
export function wordsFor(pick) {
  const count = (value) => pick(value, value, value, NUMBERS[value] ?? value);

  function time(seconds) {
    const minutes = seconds / 60;
    if (seconds < 60) return seconds + pick('s', ' s', ' sec', ' seconds', '"');
    if (seconds % 60 === 0)
      return pick(minutes + pick(' min', 'min', ' mins', 'm', "'"), `${count(minutes)} minutes`);
    const clock = `${Math.floor(minutes)}:${seconds % 60}`;
    return pick(`${seconds}s`, `${seconds} seconds`, clock, `${minutes} min`);
  }

  /** A time that stands before its noun. */
  const timed = (seconds) =>
    seconds % 60 > 0
      ? seconds + pick(' second', 's', '-second')
      : count(seconds / 60) + pick(' minute', '-minute', ' min');

  /** A power, and the range of targets that would be right for it. */
  function power(pct) {
    const level = LEVELS.find(({ pcts: [min, max] }) => pct >= min && pct <= max);
    if (level && pick(true, false, false, false)) return [pick(...level.names), level.pcts];
    const watts = (pct * RIDER.ftpWatts) / 100 + pick(' W', 'w', ' watts');
    return [pick(`${pct}%`, pct + pick('% FTP', '% of FTP', ' percent'), watts), [pct]];
  }

  function rest(seconds, pct) {
    const at = pct ? ` at ${pct}%` : '';
    return pick(
      `${time(seconds)} ${pick('rest', 'recovery', 'off')}${at}`,
      `${time(seconds)}${at || ' easy'} ${pick('between', 'in between', 'after each')}`,
      `${timed(seconds)} ${pick('recoveries', 'rests')}${at}`,
      `${pick('rest', 'recover for', 'recovery')} ${time(seconds)}${at}`,
      `${time(seconds)} of recovery${at} between ${pick('each', 'efforts', 'intervals')}`,
    );
  }

  return {
    count,
    time,
    timed,
    power,
    rest,
    at: (target) => pick('at ', 'at ', '@ ', '@', '') + target,
    comma: () => pick(', ', ', ', ' with ', '. ', '; ', ' and ', ', with ', '\n', ' - ', ' '),
    join: (parts, ...joints) => parts.filter(Boolean).join(pick(...joints)),
    rideTime: (seconds) =>
      pick(seconds / 60 + pick(' min', ' minutes'), RIDE_TIMES[seconds] ?? `${seconds / 60}'`),
  };
}
