import type { Effort, Field, Part, Trait } from '../ask';
import type { Meaning } from './word';

type Entry = [phrases: string, meaning: Meaning];

const noun = (part: Part, singular: string, plural = ''): Entry[] => [
  [singular, { tag: 'noun', part }],
  [plural, { tag: 'noun', part, isPlural: true }],
];
/** Every phrase that the lists make when joined: "hard|tough" and "bit|part" make four. */
export const joined = (...lists: string[]) =>
  lists
    .map((list) => list.split('|'))
    .reduce((heads, tails) => heads.flatMap((head) => tails.map((tail) => `${head} ${tail}`)))
    .join('|');

const PIECE = 'bit|part|section|portion|period|segment|phase|stuff|spell';
const PIECES = 'bits|parts|sections|portions|periods|segments|phases|spells|chunks|stretches';

// prettier-ignore
const NOUNS = [
  noun('warmup', 'warmup|warm up|wu|w/u|warming up|warmups|warm ups|to warm up|warm me up'),
  noun('cooldown', 'cooldown|cool down|cd|c/d|cooling down|warm down|warmdown|spin down|wind down|cooldowns|cool downs|to cool down'),
  noun('reps', `rep|interval|effort|repetition|dig|piece|bout|rung|cycle|${joined('hard|work', `${PIECE}|interval|rep|effort`)}`,
    `reps|intervals|efforts|repeats|repetitions|digs|pieces|bouts|ints|ons|work|rungs|cycles|ladder|${joined('hard|work|on|main', `${PIECES}|intervals|ones|efforts|blocks|reps`)}`),
  noun('sets', 'set', 'sets|series'),
  noun('blocks', 'block|round', 'blocks|rounds'),
  noun('ends', '', `ends|either end|each end|${joined('easy', 'ends|bits at either end|bits at each end|bits at both ends')}`),
  noun('main', 'main|main set|main part|main block|main work|whole set|entire set|middle section|middle part|middle bit|main section|main bit'),
  noun('rests', `rest|recovery|break|breather|pause|gap|float|rec|recover|to recover|work to rest|rest ratio|work to rest ratio|resting|downtime|breathing room|to breathe|to catch my breath|${joined('rest|recovery', `${PIECE}|interval|block`)}`,
    `rests|recoveries|breaks|gaps|pauses|floats|offs|valleys|recoverys|${joined('rest|recovery|easy|off', `${PIECES}|intervals|ones|blocks`)}`),
  noun('setRests', joined('set', 'rest|break|recovery'), joined('set', 'rests|breaks|recoveries')),
  noun('overs', `over|${joined('over', PIECE)}`, `overs|highs|${joined('over', PIECES)}`),
  noun('unders', `under|${joined('under', PIECE)}`, `unders|lows|${joined('under', PIECES)}`),
  noun('steps', `step|stage|${PIECE}`, `steps|stages|${PIECES}`),
  noun('steady', `filler|padding|${joined('steady|easy|flat', `${PIECE}|block|riding|stretch`)}`, joined('steady', PIECES)),
  noun('ride', 'ride|workout|work out|session|training|thing|sesh'),
  noun('everything', 'everything|anything|across the board|all of it|it all'),
  noun('it', 'it|its|this|that|thats|that one|this one|that long|that part|that bit'),
  noun('them', '', 'them|they|theyre|these|those|em'),
  noun('ones', '', 'ones'),
  noun('others', 'other|remaining|remainder', 'others|rest of them|everything else|anything else|else|rest of it'),
].flat();

const QUALITIES: [Field, up: string, down: string][] = [
  [
    'power',
    'hard|tough|intense|difficult|challenging|brutal|heavy|strong|demanding|punishing|painful|taxing|savage|spicy|ambitious|scary',
    'easy|light|soft|gentle|doable|manageable|forgiving|achievable|comfortable',
  ],
  ['time', 'long', 'short|brief'],
  ['cadence', 'fast', 'slow'],
];

const direction = (sign: number, phrases: string, more: Partial<Meaning> = {}): Entry => [
  phrases,
  { tag: 'direction', sign, ...more },
];

/** "Too hard" and "not easy enough" are complaints, and "less hard" is a wish. */
const comparisons = (sign: number, words: string, more: Partial<Meaning>): Entry[] => [
  direction(sign, joined('more', words), more),
  direction(-sign, joined('less|not so|not as|not quite so|not quite as', words), more),
  direction(-sign, joined('too|feel|feels|felt|seem|seems|is a bit|are a bit', words), {
    ...more,
    isComplaint: true,
  }),
  direction(sign, joined('not|isnt|arent|wasnt', words, 'enough'), { ...more, isComplaint: true }),
];

/** A `field` is certain. A word that only `leans` to one gives way to a figure or a named field. */
// prettier-ignore
const DIRECTIONS: Entry[] = [
  direction(1, 'harder|tougher|stronger|heavier|spicier|meaner|nastier', { field: 'power', trait: 'hardest' }),
  direction(-1, 'easier|lighter|gentler|softer|kinder', { field: 'power', trait: 'easiest' }),
  direction(-1, 'doable|manageable|beginner friendly', { field: 'power' }),
  direction(-1, 'drags|drags on|goes on forever', { field: 'time', isComplaint: true }),
  direction(1, 'longer', { field: 'time', trait: 'longer' }),
  direction(-1, 'shorter|sooner|earlier', { field: 'time', trait: 'shorter' }),
  direction(1, 'faster|spin faster|pedal faster', { field: 'cadence' }),
  direction(-1, 'slower|spin slower|pedal slower', { field: 'cadence' }),
  direction(-1, 'fewer', { field: 'count' }),
  direction(1, 'higher', { leans: 'power' }),
  direction(-1, 'lower', { leans: 'power' }),
  direction(1, 'bigger', { leans: 'time', trait: 'longer' }),
  direction(-1, 'smaller|quicker', { leans: 'time', trait: 'shorter' }),
  ['high', { tag: 'adjective', sign: 1, leans: 'power' }],
  ['low', { tag: 'adjective', sign: -1, leans: 'power' }],
  ['long|big', { tag: 'adjective', sign: 1, leans: 'time', trait: 'longer' }],
  ['short|small|quick', { tag: 'adjective', sign: -1, leans: 'time', trait: 'shorter' }],
  direction(1, 'more'),
  direction(-1, 'less'),

  direction(1, 'intensify|toughen|harden|spice|beef|it hurt|hurt me|to hurt|to really hurt|it really hurt|it hurt more|it brutal|it nasty|me suffer', { field: 'power', isVerb: true }),
  direction(-1, 'ease|ease off|ease up|ease back|soften|lighten|tone|go easy|go easy on me|go gentle|be gentle|be kind|be kinder|tame|take the sting out of|take the sting out|take it easy|take the edge off', { field: 'power', isVerb: true }),
  direction(1, 'lengthen|extend|stretch|prolong|pad|fill|top it up|top up|extending|lengthening|extended|elongate', { field: 'time', isVerb: true }),
  direction(-1, 'shorten|shrink|compress|condense|squeeze|shortening|shortened', { field: 'time', isVerb: true }),
  direction(1, 'raise|up|bump|boost|lift|crank|push|raising|ramp it up|jack|step it up|kick it up|nudge up|turn up|dial up', { leans: 'power', isVerb: true }),
  direction(-1, 'down|back|back off|dial back|dial down|scale back|scale down|turn down|lowering|pull back|rein in', { leans: 'power', isVerb: true }),
  direction(-1, 'trim|slash|cut back|cut down|shave|whittle|trimming', { leans: 'time', isVerb: true }),
  direction(1, 'increase|increasing|increased', { isVerb: true }),
  direction(-1, 'reduce|decrease|reducing|reduced|decreased|decreasing', { isVerb: true }),

  ...QUALITIES.flatMap(([field, up, down]) => [...comparisons(1, up, { field }), ...comparisons(-1, down, { field })]),
  direction(-1, 'too much|too many', { isComplaint: true }),
  direction(1, 'too few|too little|not enough|isnt enough|arent enough', { isComplaint: true }),
  direction(-1, 'too high', { leans: 'power', isComplaint: true }),
  direction(-1, 'is ambitious|is a lot|feels like a lot|is a bit high|is a bit much|is a stretch|is brutal|is optimistic', { leans: 'power', isComplaint: true }),
  direction(-1, 'is more than i need|are more than i need', { isComplaint: true }),
  direction(1, 'is a bit low', { leans: 'power', isComplaint: true }),
  direction(1, 'gain|gains', { isVerb: true }),
  direction(1, 'too low', { leans: 'power', isComplaint: true }),
  direction(-1, `tired|exhausted|knackered|fatigued|sore|cooked|wrecked|smashed|drained|shattered|toast|legs are dead|legs are heavy|legs are shot|fried|not feeling it
    |not feeling great|not feeling good`, { field: 'power', isComplaint: true }),
];

const effort = (name: Effort, phrases: string): Entry => [
  phrases,
  { tag: 'figure', unit: 'effort', effort: name },
];
const field = (name: Field, phrases: string): Entry => [phrases, { tag: 'field', field: name }];
const trait = (name: Trait, phrases: string): Entry => [phrases, { tag: 'trait', trait: name }];
const valued = (tag: Meaning['tag'], value: number, phrases: string): Entry => [
  phrases,
  { tag, value },
];

/** The words that carry a value: parts, directions, fields and degrees. */
// prettier-ignore
export const TERMS: Entry[] = [
  ...NOUNS,
  ...DIRECTIONS,
  [joined('is|are|looks|look', 'good|great|perfect|ok|okay|nice|right'), { tag: 'same' }],
  ['drop|dropping', { tag: 'drop', sign: -1, isVerb: true, leans: 'power' }],
  ['cut|cutting|chop|minus|subtract|lop', { tag: 'drop', sign: -1, isVerb: true, leans: 'time' }],
  ['surge|burst|kick|spike|acceleration|attack', { tag: 'level', level: 'sprint' }],
  ['sprints|surges|bursts|kicks|spikes|accelerations|attacks', { tag: 'level', level: 'sprint', isPlural: true }],
  ['just the one|only the one', { tag: 'figure', unit: 'number', values: [1] }],
  ...Object.entries({ thirties: 30, forties: 40 }).map(([plural, value]): Entry => [plural, { tag: 'figure', unit: 'number', values: [value], isPlural: true }]),
  ['half my ftp|half ftp|half of my ftp|half of ftp', { tag: 'figure', unit: 'percent', values: [50] }],
  ['double ftp|double my ftp|twice my ftp|twice ftp', { tag: 'figure', unit: 'percent', values: [200] }],
  ['half as long again', { tag: 'factor', value: 1.5, field: 'time' }],
  ['ftp', { tag: 'figure', unit: 'percent', values: [100] }],
  valued('ordinal', -2, 'last but one'),
  valued('ordinal', -3, 'third last|third to last'),
  valued('ordinal', 1, 'opening|initial'),
  valued('ordinal', -1, 'closing'),
  effort('easy', 'easy|gentle|light|easy spin|easy spinning|spin|spinning|soft pedaling|soft pedalling'),
  effort('hard', 'hard'),
  effort('allOut', 'all out|flat out|full gas|max effort|maximal'),
  field('power', 'power|watts|wattage|intensity|resistance|target|targets|power target|power targets|target power|difficulty|percentage|load|effort level|power level|intensity level|watt'),
  field('time', 'time|length|duration|durations|lengths'),
  field('cadence', 'cadence|rpm|rpms|cad|revs|leg speed|cadence target|rpm target|cadence targets|target cadence|cadences'),
  field('count', 'number|number of|count|amount of'),
  trait('middle', 'middle|mid|halfway|half way|midway|centre|center'),
  trait('odd', 'odd|odd numbered'),
  trait('even', 'even numbered|every other|every second|every 2nd'),
  trait('longest', 'longest'),
  trait('shortest', 'shortest'),
  trait('hardest', 'hardest|highest'),
  trait('peak', 'peak|top'),
  trait('easiest', 'easiest|lowest|bottom'),
  valued('degree', 0, 'slightly|a bit|a little|a little bit|little bit|a touch|a tad|a notch|a hair|a smidge|a wee bit|somewhat|a fraction|tiny bit|a tiny bit|a shade|marginally|a few minutes|a few mins|a few watts|a few percent|one notch'),
  valued('degree', 1, 'even|quite a bit'),
  valued('degree', 2, 'much|a lot|lots|way|far|loads|significantly|considerably|a good deal'),
  valued('factor', 2, 'double|doubled|twice the|twice as much'),
  valued('factor', 3, 'triple'),
  valued('factor', 0.5, 'halve|halved|half as much'),
  ['twice as long|twice as long as', { tag: 'factor', value: 2, field: 'time' }],
  ['half as long|half as long as|in half', { tag: 'factor', value: 0.5, field: 'time' }],
  ['twice as many', { tag: 'factor', value: 2, field: 'count' }],
  ['half as many', { tag: 'factor', value: 0.5, field: 'count' }],
];
