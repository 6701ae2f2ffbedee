/** Sayings that stand for several words. Phrases are separated by `|`. */
export const IDIOMS = {
  'hour of power': '60 min at threshold straight',
  'warm up only|warmup only|only a warm up|just a warm up': 'openers',
  'cool down only|cooldown only|only a cool down|just a cool down': 'recovery ride',
  'each hour': 'every hour',
  'before and after|on either side|either side': 'warm up and cool down',
  'emom|each minute': 'every minute',
  'every other minute': 'every 2 min',
  'full recovery|full recoveries|full rest|complete recovery|fully recover': 'long rests',
  'little rest|minimal rest|little recovery|minimal recovery': 'short rests',
  'get harder|gets harder|getting harder': 'progressively harder',
  'get easier|gets easier|getting easier': 'progressively easier',
  'get shorter|gets shorter|getting shorter|get longer|gets longer|getting longer': 'ladder',
  'start with|starting with|begin with|start off with|kick off with|open with': ', start',
  'finish with|finishing with|end with|ending with|finish off with|close with': ', finish',
  // As dictation writes them.
  'for by': '4 by',
  'to by|too by': '2 by',
  '30 30 s|thirty thirties': '30/30s',
  '40 20 s|forty twenties': '40/20s',
  '30 15 s|thirty fifteens': '30/15s',
};
