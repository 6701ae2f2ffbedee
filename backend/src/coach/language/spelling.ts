import editDistance from 'damerau-levenshtein';

/** Only words that matter are worth a guess. Guessing at others would turn "spring" into "sprint". */
const KEY_WORDS = `threshold endurance recovery recoveries interval intervals minutes minute seconds
  tempo sweet sweetspot sprints anaerobic cadence warmup cooldown between pyramid tabata ronnestad
  percent watts efforts harder easier longer shorter remove increase decrease hours openers workout
  repeat unders spot`.split(/\s+/);
const LOOKALIKES = ['tours', 'yours', 'house', 'header', 'remote', 'waits', 'sport', 'easter'];

/** Letters that the key word lacks: a quick floor under the edit distance, which is slow. */
const strays = (word: string, key: string) =>
  [...word].filter((letter) => !key.includes(letter)).length;

/** The key word that an unknown word is a slip or two away from. */
export function respell(word: string, keyWords = KEY_WORDS) {
  if (word.length < 4 || LOOKALIKES.includes(word)) return undefined;
  const near = keyWords.filter(
    (key) => key[0] === word[0] && Math.abs(key.length - word.length) <= 2,
  );
  const within = (slips: number) => (key: string) =>
    strays(word, key) <= slips && editDistance(word, key).steps <= slips;
  return near.find(within(1)) ?? near.filter((key) => key.length >= 8).find(within(2));
}
