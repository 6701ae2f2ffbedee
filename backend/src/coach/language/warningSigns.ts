import { tidy } from './tidy';

/** Each is a warning sign by itself. Phrases are separated by `|`, and a `*` stands for any ending. */
const SIGNS = `chest|faint*|passed out|pass out|passing out|blacked out|black out|blacking out|blackout*
  |collapsed|keel* over|unconscious|lost consciousness|dizz*|woozy|giddy|vertigo|lighthead*|light head*
  |palpitation*|afib|a fib|fibrillation|arrhythmia|tachycardia|angina|myocarditis|heart attack
  |cardiac arrest|flutter*|skipped beats|skipping beats|missed beats|concuss*|seizure*|stroke symptoms
  |had a stroke|slurr*|saw stars|seeing stars|seeing spots|seeing double|fever|feverish|clammy|cold sweat*
  |cant breathe|cannot breathe|couldnt breathe|barely breathe|hardly breathe|struggling to breathe
  |hard to breathe|hurts to breathe|trouble breathing|difficulty breathing|short of breath
  |shortness of breath|cant get my breath|wheez*|blood clot|dvt`;

const ACHES = 'pain*|ache*|aching|hurt*|tight*|pressure|squeez*|crushing|stabbing';
const UNSTEADY = `irregular*|erratic*|uneven|weird*|funny|odd|oddly|strange*|all over the place
  |wont come down|wont settle|wont slow`;

/** These are one only side by side: a part of the body, and what is wrong with it. */
const SIGNS_BY_PART = {
  'heart(?! rate)|hearts|heartbeat|ticker': `${ACHES}|${UNSTEADY}|skip*|jump*|flip*|racing|raced|races
    |pound*|thump*|hammering|rhythm|keeps|condition|problem*|trouble|disease|failure|surgery|murmur`,
  'heart rate|pulse': UNSTEADY,
  'left arm|jaw|breastbone|sternum': `${ACHES}|numb|numbness|tingl*|heavy|weight|pins and needles`,
  'arm|face|one side': 'numb|numbness|droop*',
  'vision|sight|eyesight|everything went':
    'dark|black|grey*|gray*|blur*|tunnel*|double|fuzzy|spotty',
  'room|head|world': 'is spinning|was spinning|keeps spinning|started spinning|spins|spun|swimming',
  'my head': 'hit|banged|knocked|smacked|bashed|cracked|whacked|landed on',
  head: 'injury|blow',
  headache: 'worst|sudden|blinding|thunderclap',
  helmet: 'cracked|broke|smashed|split',
  calf: 'swollen|swelling',
  'cough*|vomit*': 'blood',
  'breathless|out of breath|gasping': 'at rest|sitting|lying|stairs|sofa|couch',
  'temperature|temp': 'shiver*|chills',
};

/** Words of the tables that are about something else. */
const HARMLESS = `chest strap*|chest day|chest press|chest monitor|chest workout|trained chest|chest and triceps|faint hearted|faint of heart
  |faintest|heart rate monitor|heart rate strap|get my heart|get the heart|gets my heart
  |gets the heart|heart set on`;

const NEGATIONS = 'no|not|never|without|zero|dont have any|dont have|dont feel|not feeling';

const anyOf = (phrases: string) =>
  `\\b(?:${phrases.replace(/\s*\|/g, '|').replaceAll('*', '\\w*')})\\b`;

const RULED_OUT = new RegExp(
  `${anyOf(HARMLESS)}|${anyOf(NEGATIONS)}(?: (?:${anyOf(SIGNS)}|heart|pain|problems|or|nor))+`,
  'g',
);
const FEW_WORDS = '(?: \\w+){0,5} ';
const eitherWayRound = (pair: string[]) =>
  [pair, pair.toReversed()].map((order) => order.map(anyOf).join(FEW_WORDS));

const ANY_SIGN = new RegExp(
  [anyOf(SIGNS), ...Object.entries(SIGNS_BY_PART).flatMap(eitherWayRound)].join('|'),
);

/** Warning signs stop either coach, whatever else the rider asks for. */
export const hasWarningSigns = (words: string) =>
  ANY_SIGN.test(tidy(words).replaceAll('-', ' ').replace(RULED_OUT, ','));
