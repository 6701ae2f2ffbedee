import type { Level } from '../sessions/levels';
import type { Style } from '../sessions/mainSets';
import type { Meaning, Measure } from './token';

export type Entry = [phrases: string, meaning: Meaning];

const level = (name: Level, phrases: string): Entry => [phrases, { tag: 'level', level: name }];
const form = (style: Style, phrases: string): Entry => [phrases, { tag: 'form', style }];
/** A reason to ride. It picks a session only where the rider names none. */
const goal = (style: Style, phrases: string): Entry => [phrases, { tag: 'goal', style }];
const cadence = (style: Style, rpm: number, phrases: string): Entry => [
  phrases,
  { tag: 'rpm', style, values: [rpm] },
];

/** The names that riders have for kinds of riding. */
// prettier-ignore
export const TERMS: Entry[] = [
  level('recovery', `active recovery|recovery ride|rec ride|rec. ride|rec spin|recovery spin|recovery day|recovery session|recovery pace
    |recovery workout|rest day|flush|shakeout|shake out|coffee ride|cafe ride|leg loosener`),
  level('endurance', 'endurance|aerobic|base|base miles|lsd|conversational|able to talk|able to chat|talking pace|chatting pace|nose breathing|all day|fatmax|lt1|all day pace|ironman pace|ironman effort'),
  level('tempo', 'tempo|70.3 pace|half ironman pace|half ironman effort'),
  level('sweetSpot', 'sweet spot|sweet spots|sweet spotty|sweetspot|sst|ss|subthreshold|sub threshold'),
  level('threshold', `threshold|thresh|tresh|thr|lactate threshold|anaerobic threshold|lt|lt2|tt pace
    |time trial pace|race pace|hour power|raise my ftp|increase my ftp|boost my ftp|ftp builder`),
  level('vo2max', 'vo2|vo2 max|v02|v02 max|vo 2 max|max aerobic|map|aerobic power|aerobic capacity'),
  level('anaerobic', 'anaerobic|anaerobic capacity|lactate tolerance|glycolytic'),
  level('sprint', `sprint|sprints|sprinting|sprinter|neuromuscular|stomps|stomp|jumps
    |explosive|peak power|wingate|wingates`),

  form('overUnder', `over under|over unders|overunder|overunders|over/under|over/unders|overs/unders
    |under over|under overs|under/over|under/overs|over and under|overs and unders|o/u|ou|ous
    |criss cross|crisscross|criss crosses|lactate clearance|lactate shuttle`),
  form('onOff', 'on/off|on/offs|on off|on offs|hiit|micro intervals|short shorts'),
  form('microbursts', 'microbursts|microburst|micro bursts|micro burst'),
  form('ronnestad', 'ronnestad|ronnestads|roennestad'),
  form('billat', 'billat|billats'),
  form('tabata', 'tabata|tabatas'),
  form('seiler', 'seiler|seilers'),
  form('norwegian', 'norwegian|norwegians|helgerud'),
  form('pyramid', 'pyramid|pyramids'),
  form('openers', 'openers|opener|leg openers|primer|primers|activation|wake up the legs|wake the legs up|open up the legs|open the legs|pre race|prerace|taper'),
  form('rampTest', 'ramp test|ramp ftp test|ftp ramp test|map test|step test'),
  form('ftpTest', `ftp test|threshold test|fitness test|test my ftp|find my ftp|retest|test|power test`),

  goal('recovery', `tired|sore|fatigued|exhausted|knackered|awful|terrible|wrecked|cooked|fried|toast|shattered|dead
    |heavy|trashed|smashed|drained|hungover|hangover|stiff|loosen up|loosen
    |slept badly|bad sleep|not feeling great|not feeling good|not feeling it|first ride back|no sleep|no energy|low energy|worn out|unwind|destroyed|shot|run down|running on empty|sleepy|hard day|tough day|rough day`),
  goal('steady', `lose weight|lose some weight|weight loss|burn fat|burn some fat|fat burning|fat burn|fat burner|fat loss|film|movie
    |netflix|tv|podcast|beginner|new to cycling|out of shape|unfit|novice|starting out|getting back|coming back|week off|time off|comeback|fasted|stamina
    |ease me back|ease back in|new to this|heart healthy|heart rate low|low heart rate|havent ridden|no idea what im doing`),
  goal('sweetSpot', 'gran fondo|fondo|sportive|century|gravel|fitness|fitter|muscular endurance'),
  goal('tempo', 'triathlon|triathlete|ironman|half ironman|70.3|tri'),
  goal('threshold', 'time trial|time trials|tt|time trialling|breakaway|get faster|sprint tri|sprint triathlon'),
  goal('climb', `climb|climbs|climbing|climber|hill|hills|hilly|mountain|mountains|alpine|alps|alpe
    |alpe dhuez|ventoux|uphill|ascent`),
  goal('race', `group surges|when the group surges|keep getting dropped|getting dropped|get dropped|race|races|racing|crit|crits|criterium|cyclocross|cx|mtb|xc|attack|attacks|punchy|event
    |rolling hills|rolling terrain|race simulation|race sim|group ride|mountain bike|marathon mountain bike|mtb marathon|bike marathon`),
  goal('mixed', 'something different|mix|mixed|variety|varied|fun|a bit of everything|kitchen sink|fartlek|interesting|spin class|spinning class'),

  cadence('lowCadence', 55, `low cadence|cadence low|low rpm|big gear|big ring|sfr|sfrs|torque|high torque|grind
    |grinding|grinds|grinders|overgear|over gear|overgeared|muscle tension|strength|strength endurance
    |force|slow cadence|heavy gear|bg`),
  cadence('highCadence', 105, `high cadence|cadence high|quick cadence|high rpm|fast cadence|fast pedal|fast pedals|fast pedaling
    |fast pedalling|fast spin|fast spins|spin ups|spinups|cadence changes|cadence drills|cadence work|cadence drill
    |pedalling technique|pedaling technique|work on my cadence|improve my cadence|cadence session|cadence workout
    |fast legs|fast feet|leg speed session|leg speed work|leg speed drills|cadence builds|hc`),
];

const SMALL = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`;
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety hundred';
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth';

const valued = (tag: Meaning['tag'], phrases: string, ...values: number[]): Entry => [
  phrases,
  { tag, values },
];
const counting = (tag: Meaning['tag'], words: string, start: number, stride: number) =>
  words.split(/\s+/).map((word, index) => valued(tag, word, start + index * stride));

const dictated = ([word, meaning]: Entry): Entry => [`one oh ${word}|one o ${word}`, meaning];

export const NUMBERS: Entry[] = [
  ...counting('number', SMALL, 1, 1),
  ...counting('number', TENS, 20, 10),
  ...counting('ordinal', ORDINALS, 1, 1),
  ...counting('number', SMALL, 101, 1).slice(0, 9).map(dictated),
  valued('number', 'single', 1),
  valued('number', 'couple|couple of|pair of', 2),
  valued('number', 'dozen', 12),
  valued('number', 'half a dozen', 6),
  valued('number', 'fourty', 40),
  valued('number', 'half|half a|half an', 0.5),
  valued('number', 'quarter|quarter of an', 0.25),
  valued('number', 'three quarters|three quarters of an', 0.75),
  valued('number', 'two thirds', 2 / 3),
  valued('fraction', 'and a half|and half', 0.5),
  valued('fraction', 'and a quarter', 0.25),
  valued('fraction', 'and three quarters|and three quarter', 0.75),
  valued('ordinal', 'last|final|previous|one before', -1),
  valued('ordinal', 'second last|second to last|penultimate|next to last', -2),
  valued('ratio', 'third of the time|third of the interval|third of the effort', 1 / 3),
  valued('ratio', 'equal|same time|same amount|same again|matching', 1),
  ['once', { tag: 'count', values: [1] }],
  ['twice', { tag: 'count', values: [2] }],
  ['thrice|triple', { tag: 'count', values: [3] }],
];

const unit = (measure: Measure, phrases: string, size = 1): Entry => [
  phrases,
  { tag: 'unit', measure, values: [size] },
];

/** These are units only after a number: "30 second", but "the second interval". */
export const UNITS: Entry[] = [
  unit('time', `s|sec|secs|second|seconds|"|''`),
  unit('time', `m|min|mins|minute|minutes|mn|minuter|'|whole minutes|full minutes`, 60),
  unit('time', 'h|hr|hrs|hour|hours|whole hours|full hours', 3600),
  unit('percent', '%|percent|per cent|pct|procent|pc|points|percentage points'),
  unit('watts', 'w|watt|watts'),
  unit('rpm', 'rpm|rpms|cadence|cad|revs'),
  unit('ordinal', 'st|nd|rd|th'),
  unit('rpe', 'rpe|out of 10|out of ten'),
  unit('bpm', 'bpm|beats'),
  unit(
    'distance',
    `k|km|kms|kilometer|kilometers|kilometre|kilometres|mi|mile|miles|meters|metres
    |yards|laps|ft|feet`,
  ),
  unit(
    'otherUnit',
    `w/kg|wkg|watts/kg|watts per kilo|watts per kg|tss|kj|kcal|cal|calories|kph|km/h
    |mph|kg|lbs|am|pm|oclock|day|days|rest days|week|weeks|month|months|year|years|yo|degrees`,
  ),
];
