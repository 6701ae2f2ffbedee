import { joined } from './terms';

/**
 * Words that cannot change which intervals are meant, or by how much. They are the only ones that
 * an ask may pass over. The grammar sees them as what a word comes `after`.
 */
export const QUIET = {
  a: 'a|an|some|a few|few|several|any|a bit of|a little bit of',
  the: 'the|teh|my|our|your',
  be: 'is|are|was|were|be|feel|feels|felt|seem|seems|look|looks|being',
  only: 'only|just',
  still: 'still',
  speaker: `i|im|id|ive|ill|we|lets|let us|can you|could you|would you|will you|can u|could u|please
    |pls|plz|how about|what about|what if|maybe|perhaps|kindly`,
  make: `make|making|made|do|doing|go|going|go with|go for|give|gimme|use|try|get|bring|want|wants|wanna
    |need|needs|like|prefer|rather|should|must|want to|need to|needs to|like to|have to|has to|got to
    |prefer to|gotta|become|set it up|run|ought to|happy with|like to have|love|wish|fancy|supposed to
    |able to|more like|hang on for|im good for|good for|linger|comes|come|goes|becomes|pedal|to pedal|could do with|could use|try to|go ahead and`,
  polite: `me|us|you|u|can|could|would|will|shall|may|might|am|thanks|thank you|thanks a lot|thanks so much|thank you so much|thank you very much|many thanks
    |thx|cheers|ta|hi|hey
    |hello|yo|coach|mate|ok|okay|yes|yeah|sure|well|um|uh|er|erm|hmm|oh|really|very|pretty|quite|kinda
    |kind of|sort of|actually|honestly|basically|today|tonight|now|right now|this time|for me
    |for today|this morning|this evening|about|around|roughly|approx|approximately|ish|~|exactly|say
    |or so|good|great|nice|perfect|cool|lovely|awesome|love it|nice one|good start|think|reckon|guess|if possible|possible
    |if you can|possible to|it possible to|if thats ok|lets say|instead|there|here|right|straight|as well
    |on me|all the way|in me|off the bike|on the dot|by itself|go on then|go on|somewhere|classic|usual|the usual|themselves|itself|this week|dead on|properly|seated|standing|out of the saddle|in the saddle|full|stepped|an even|a round|nice and|possibly|probably|definitely|simply|just right|of ftp|of my ftp|of threshold|pace|worth|riding
    |active|morning|good morning|evening|any chance|any chance of|any way to|version|sorry|anyway|bro|dude|man|buddy|lol|haha|yep|alright|hmmm|umm|though|entirely|completely
    |needed|necessary|totally|at all|all right|if you could|if you dont mind|would be|be great|for now|this one time|current|existing|new|proper|little|'|"|#|*`,
};

/** The words that give an instruction its structure, by their job. */
export const WORDS = {
  stop: '.|!|?|;|but|however|then|and then|also|and also|plus|while|so|because|since|cos|cause|coz|cuz|as im|as i|so that',
  comma: ',|(|)|:|=|-',
  and: 'and|&|as well as|nor',
  slash: '/',
  x: 'x|times|lots of',

  to: 'to|into|onto|on to|until|->|=>|→',
  by: 'by',
  at: 'at|@|near|towards|to come out at|spin at|spinning at|bang on|right on',
  of: 'of',
  from: 'from|out of|off of',
  in: 'in|during|inside|across|through',
  for: 'for|lasting|lasts',
  on: 'on',
  off: 'off',
  with: 'with|using|separated by',
  old: 'instead of|rather than|in place of',
  before: 'before|ahead of|prior to|in front of',
  after: 'after|following|behind|afterwards|after that',
  between: 'between|in between|inbetween|btw|btwn|apart',
  start:
    'start|starts|starting|begin|begins|beginning|front|open|kick off|start off|up front|as the first interval|as the first effort|to start|to begin',
  end: 'end|ends|ending|finish|finishes|finishing|finish off|finish up|finisher|as the last interval|as the last effort|as a finisher|to finish|to end|on top|at the top end',
  spread:
    'spread|spread out|throughout|scattered|evenly|evenly spaced|spaced out|along the way|all the way through|start to finish',
  each: 'each|every|per|apiece|all|both|everywhere|each and every|every single',
  out: 'out|away',
  zone: 'zone|z',
  half: 'half',
  one: 'one',

  change: `change|changes|changing|adjust|modify|alter|tweak|touch|touching|mess with|edit|update|turn|convert
    |round it up|round it down|round it off|switch to|switch it to|hold|aim for|shoot for|dial|nudge|tidy|call it`,
  /** Ends a clause, and adds nothing to it: "10 min is enough", "harder than the others". */
  idle: `is enough|is plenty|will do|than the others|than the rest|than now|than it is|than they are|than this
    |than that|than before|as it is now|as now|like the others|as the others|like before|instead of being flat|rather than flat|than i thought|than planned|than expected|rather than after|rather than before|instead of after|instead of before|would suit me|would suit me better|use them|use all of it|will be enough|use it|would be better|is better|is fine for me|from last week|than last week|than last time|in length|in duration`,
  put: 'put|whack|bung|slap|take|taking|knock|stick|place|throw|chuck|pop|slot',
  have: 'all i have|all ive got|all i got|all i can do|have|has|got|have got|available|to spare|to ride|to train|to play with|time for|free|left|spare',
  add: `add|adding|insert|include|append|throw in|put in|chuck in|tack|tack on|stick in|squeeze in|toss in
    |add in|add on|sprinkle|sprinkle in|mix in|work in some|pop in|slot in|sneak in|tag on|bolt on|bookend it with|+|another|extra|additional`,
  remove: `remove|removing|delete|deleting|get rid of|getting rid of|take out|take away|cut out|leave out
    |ditch|lose|scrap|omit|axe|eliminate|clear|kill|bin|skip|skipping|cancel|erase|forget|nix|strip
    |scratch|dump|discard|abolish|rid of|get rid|leave off|removed|deleted|gone|can go`,
  unwanted:
    'no|no more|without|dont need|do not need|dont want|do not want|no need for|do without|dont bother with',
  keep: 'hands off|keep|keeping|leave|leaving|maintain|stay|stays|staying|preserve|retain|remain|remains',
  same: `same|unchanged|alone|as is|as it is|as they are|untouched|intact|fine|how it is|how they are
    |the way it is|the way they are|where it is|where they are|as before|identical|stay put|stays put`,
  not: 'not|dont|do not|never|doesnt|shouldnt|nothing|none|without making',
  except: 'except|except for|apart from|other than|excluding|besides|aside from|bar',
  replace: 'replace|replacing|replaced|substitute|trade|sub',
  swap: 'swap|swapping|switch|exchange|swap round|swap around|switch around|switch places|swap places',
  move: 'borrow|move|moving|shift|relocate',
  reverse: `reverse|reversed|backwards|invert|flip|other way round|other way around|reverse order
    |in reverse|in reverse order|upside down|opposite order`,
  order: 'order|sequence|position|positions|places',
  split: 'split|splitting|divide|break up|broken up|break down|chop up|cut up',
  merge: 'merge|combine|join|fuse|join up|together|as one|as a single|in one go',
  repeat:
    'repeat|repeated|repeating|duplicate|copy|again|once more|one more time|a second time|twice',
  scale: 'scale',
  stopAt:
    'stop at|stop after|stop it at|end after|finish after|cut it off after|stop|straight to the cooldown|straight to cooldown|straight into the cooldown|straight to the cool down|straight into the cool down',
  /** A rest goes with its effort in any case. */
  ownRest:
    'and its rest|and its recovery|and their rests|and their recoveries|with its rest|with its recovery',
  /** Another part gives up the time that a change takes. */
  makeUp: joined(
    'take|taking',
    'the time|the extra time|the extra|the difference|that time',
    'out of|from|off',
  ),
  correction:
    'no wait|wait no|i mean|i meant|no sorry|sorry no|actually no|no actually|or rather|no make that|sorry make that',

  atMost: `max|maximum|at most|cap|capped|ceiling|top out at|limit|below|less than|no more than|not more than
    |no longer than|not longer than|no higher than|not higher than|no harder than|not harder than|tops
    |nothing above|nothing over|nothing higher than|nothing harder than|not above|not over|never above
    |not exceed|dont exceed|dont go above|dont go over|do not go above|do not go over|never go above
    |within|fit|fits|fit in|fit it in|fit it into|fit into|fits in|fits into|or less|done in|finished in|off the bike in|out of here in|finish in|finish within|done within|leave in`,
  atLeast: `at least|minimum|no less than|not less than|nothing below|nothing under|not below|or more
    |dont go below|dont go under|never below|no lower than|no shorter than`,
  total: 'total|in total|overall|altogether|in all|all in|all together|whole|entire',
  ramp: `ramp|ramps|ramping|ramped|build|builds|building|gradually|gradual|progressive|progressively
    |negative split|climb|ascending|step up|stepping up`,
  stepwise: `than the last|than the last one|than the previous|than the previous one|than the one before
    |each time|with each step|with each rep|with each one|than the one before it|than previous|than last`,
  alternate: 'alternate|alternating|alternately|alternate between|alternating between',
  flat: 'steady|flat|constant|continuous|solid|unbroken|steady state|flatten',
  equal: 'equal|equal to|same as|as long as|same length as|match|matching',

  /** What the Editor does, and the coach cannot. */
  rename: 'rename|name it|the name|the title',
  undo: 'undo|revert|put it back|change it back|scratch that',
  /** Marks talk about the rider, which asks for nothing. */
  story: `yesterday|last night|last week|last time|tomorrow|cant hold|cannot hold|couldnt hold|cant do
    |couldnt finish|cant finish|cant complete|cant manage|struggled|struggling|struggle|blew up|failed
    |killing me|killed me|kills me|died|boring|bored|already warm|warmed up|already warmed up|enough|plenty
    |getting over|staying in|training for|first ride back|coming back from
    |short on time|short of time|pressed for time|in a hurry|in a rush|ease in|ease me in|ease into it|settle in|get going|not sure|scares me|the way up|the way down|the way back down|lunch break|make up the time|make up for it|hate|dread|long day|rough day|hard day|big day`,
  /** Makes what is asked depend on something that the coach cannot know. */
  doubt: `some of|a few of|any of|most of|or|if|unless|when|whenever|depending|either|otherwise|why|whether|nobody|no one|wait
    |never mind|nevermind|than|twice as|times as`,
};
