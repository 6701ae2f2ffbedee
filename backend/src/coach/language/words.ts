/** The words that give a request its structure, by their job. Phrases are separated by `|`. */
export const WORDS = {
  comma: ',|;|\u2022|so|because|since|cos',
  or: 'or',
  stop: '.|!|?',
  colon: ':|=|consisting of|made up of|made of|as follows|like this',
  dash: '-',
  slash: '/',
  plus: '+|plus',
  open: '(|[|{',
  close: ')|]|}',
  then: 'then|followed by|followed immediately by|followed straight away by|next|after that|afterwards|->|=>|\u2192',
  and: 'and|&|also|as well as',
  but: 'but|though|although|however|except',
  with: 'with|w|including|incl|incl.|inc|includes|containing|featuring|separated by|split by|interspersed with',
  of: 'of',
  at: 'at|drop to|bump it to|bump to|move to|switch to|drop down to|back to|settle into|@|holding|hold|hang on at|targeting',
  for: 'for|lasting',
  from: 'from',
  to: 'up to a max of|to|till|until|thru',
  into: 'into|straight into',
  in: 'in|within|inside|during',
  by: 'by',
  x: 'x',
  times: 'times|times over|in a row',
  again: 'again|once more|one more time',
  repeat:
    'repeat|repeated|repeating|rinse and repeat|as many times as fits|as many as fit|as many as possible',

  bike: 'ride|rides|riding|bike|cycling|trainer|turbo|pedal|pedaling|pedalling|brick',
  workout: `workout|workouts|work out|session|sesh|training|train|class|exercise|indoor|indoors|surprise me|anything|something
    |whatever|most bang for my buck|bang for my buck|where should i start|bang for the buck|you choose|you pick|up to you|what should i do|what should i ride|what can i do`,
  main: 'main|main set|main part|main block|main work|ms|the work',
  rep: 'rep|interval|effort|repetition|dig|piece|bout|step|segment|chunk|hard bit|hard part',
  reps: `reps|intervals|efforts|repeats|repetitions|digs|pieces|bouts|segments|hard bits|hard parts
    |hard ones|chunks|peaks|work intervals|work periods|work parts|work bits|ints|ons|drills|lots|rungs|pulls|lifts|pushes`,
  set: 'set|block|round',
  sets: 'sets|blocks|rounds|groups|series|cycles|rotations|turns|loops|circuits',
  warmup: `warmup|warm up|warmups|warm ups|warming up|warm|wu|w/u|wup|warm me up|spin up to start
    |w up|to warm up|as a warm up|as warm up`,
  cooldown: `cooldown|cool down|cooldowns|cool downs|cooling down|cool|cool off|warm down|warmdown
    |cooling off|cd|c/d|wd|wind down|spin down|to cool down|as a cool down|as cool down`,
  rest: 'rec.|r|recup|recuperation|rest|resting|rec|recov|break|roll down|descend|descent|descents|relax|catch my breath|breather|back off|ease off|sit up|rolling down|rolling back down|roll back down|freewheel|coast|coasting|pause|pauses|rest interval',
  rests: `rests|recoveries|breaks|breathers|gaps|rbi|ri|rest intervals|recovery intervals|rest periods|valleys
    |recovery periods|easy bits|easy parts|offs`,
  recovery: 'recovery|recover|recovering|recovery interval|recovery period',
  on: 'on',
  off: 'off',
  over: 'over',
  under: 'under',
  overs: 'overs',
  unders: 'unders',
  surge:
    'harder bits|pickup|pickups|pick ups|surge|surges|burst|bursts|kick|kicks|spike|spikes|acceleration|accelerations',

  between:
    'between|in between|inbetween|btw|btwn|b/w|apart|separating|before the next|before the next one|before going again',
  after: 'after|following',
  before: 'before|ahead of|prior to',
  each: 'each|per|apiece|each one|every one|each time|all of them|both',
  others: 'others|other|other ones|outer|rest of them',
  odd: 'odd|odds|odd numbered',
  even: 'even ones|even reps|even intervals|even efforts|even numbered|evens|every other one|every other rep|every other interval',
  every: 'every|once every|one every',
  start: `start|starts|starting|begin|beginning|kick off|start off|early on|up front|front|before that|beforehand
    |opening`,
  end: 'end|ends|ending|finish|finishes|finishing|finisher|finally|to finish|finish off',
  middle: 'middle|mid|halfway|half way|midway|centre|center',
  spread: 'spread|throughout|sprinkled|sprinkle|scattered|evenly|spaced|mixed in|thrown in',
  remainder: `pad it out|pad out|remainder|remaining|remaining time|rest of|rest of the time|rest of the ride|for the rest
    |fill|filled|pad|padded|otherwise|everything else|fill the rest|rest of it|anything else`,
  total: `total|tot|in total|in all|overall|altogether|all in|all together|door to door|start to finish|tops|available|to spare|i have
    |ive got|i got|have got|only have|only got|got|time for|to play with|whole|entire`,
  dose: `of work|time in zone|tiz|of time in zone|of total work|of efforts|of total time|accumulated
    |accumulate|accumulating|cumulative|worth of`,
  length: 'length|duration|time',
  ramp: `work up|working up|builds|negative split|negative splits|ramp|ramps|ramping|ramped|ramp up|ramp down|building|build up|build to|build from|rising|gradually
    |stepping up|step up|stepped|steps|progressive|progressively|progression|ascending|increasing|gradual
    |stages|fades|fade down|slide down|creep up|creep|creeping|slide|sliding|fade to|fading|climbing from|ramp back|ramp back down|ramping back|ramping down|ramping up`,
  sum: 'adding up to|add up to|that add up to|totalling|totaling',
  split: 'split|divide|chop',
  progress: 'increments|than the last|than the previous|than the one before',
  ladder:
    'ladder|ladders|ladder down|ladder up|ladder going down|ladder going up|descending|decreasing|shrinking|shrink|staircase',
  back: 'and back|and back down|back down|and down|up and down|then back down|and back again|back down again|come back down',
  alternate: `alternate|alternating|alternates|flip|flipping|switching|swapping|toggle|toggling|going between`,
  steady: 'steady|steadily|constant|flat|solid|steady state|steadystate',
  unbroken: 'continuous|continuously|straight|non stop|nonstop|unbroken|in one go',
  spin: 'spin|spinning|spin out|soft pedal|soft pedaling|soft pedalling|normal spinning|normal cadence|es',

  easy: `easy|easiest|easily|ez|light|lightly|gentle|gently|soft|chill|relaxed|relaxing|mellow|lazy|slow
    |low intensity|low power|ticking over|tick over|ease me in|ease in|low key|comfortable|leisurely|calm
    |turning the pedals|turning the pedals over|turn the pedals|turn the legs over|turning the legs over|move a bit|blood moving|blood flowing`,
  moderate: 'moderate|moderately|medium|comfortably hard|brisk|moderately hard',
  hard: `blast|hardest|toughest|sharp|hard|tough|intense|brutal|savage|nasty|killer|strong|fast|high intensity|challenging|spicy
    |difficult|suffer|suffering|sufferfest|hurt me|not for the faint hearted|make it hurt|it to hurt|destroy me|smash|smash me|wreck me
    |challenge|make it count|hard as you like|kill me|bring the pain|draining|taxing|strenuous|steep|crazy|scary|punishing|sweaty|sweat|break a sweat`,
  allOut:
    'all out|allout|flat out|full gas|maximal|max effort|max efforts|as hard as possible|as hard as i can|hard as i can hold|as hard as you can|full send',
  long: 'long|lengthy|extended|longish',
  short: 'short|quick|brief|shortish|quickie',
  high: 'high|upper|top of|high end|top end of|upper end of',
  low: 'low|bottom of|low end|lower end of',
  ftp: 'ftp|functional threshold power|cp|critical power',
  zone: 'zone|zones|z|level|l',
  cadence: 'cadence|rpm|rpms|cad|cad.|revs|leg speed',
  power: 'power|watts|wattage|intensity|resistance|target|targets|load|difficulty',
  heart: 'hr|heart rate|heartrate|pulse|lthr|hrmax|max hr|max heart rate|maxhr|maf',
  exertion: 'rpe',
  posture: `seated|standing|stand|out of the saddle|out of saddle|in the saddle|aero|aero position|position|in the drops|single leg|one leg|one legged|left leg|right leg|both legs`,
  score: 'tss|kj|kcal|calories|gradient|grade|incline|slope',

  correction: `sorry|oops|wait|no wait|wait no|actually no|no actually|no sorry|hang on|scratch that|scrap that
    |make that|actually make it|no make it|on second thought|on second thoughts|correction|i meant|or rather|so call it|lets call it`,
  intended: `was going to|was gonna|was meant to|was supposed to|supposed to|was planning|had planned|planned
    |normally|usually|plan says|plan said|plan was|plan calls for|plan has`,
  /** Sums that the coach does not do. */
  relative: 'short of|shy of|of that|half that|twice that|double that',
  condition: 'if|unless|depending|in case',
  not: `no|not|without|without any|w/o|never|dont|do not|nothing|none|avoid|avoiding|skip|skipping|hate|cant
    |cannot|wont|zero|neither|nor|sick of|tired of|bored of|anything but|shouldnt|doesnt|isnt|not so
    |arent`,
  above: 'above|more than|higher than|harder than|exceed|exceeding|beyond|past|greater than|>',
  below: 'below|less than|lower than|easier than|sub|beneath|<',
  longerThan: 'longer than',
  max: 'max|maximum|at most|at the most|at the very most|cap|capped|ceiling|limit|limited',
  least: 'at least|minimum|floor',

  add: 'add|adding|insert|include|throw in|put in|chuck in|tack on|squeeze in|add in|throw',
  another: 'another|extra|additional',
  remove: 'remove|leave out|ditch|omit|lose the',
  drop: 'drop|dropping|minus',
  raise: 'raise|increase|bump|up|push',
  lower: 'lower|reduce|decrease|down',
  harder: 'harder|tougher|higher|stronger|more intense|more challenging',
  easier: 'easier|lighter|gentler|less intense|less hard',
  longer: 'longer',
  shorter: 'shorter|quicker',
  more: 'more',
  less: 'less|fewer',
  too: 'too',
  much: 'much',
  slightly: 'slightly|a bit|a little|a touch|a tad|a notch|a hair|little|somewhat|a smidge',
  greatly: 'a lot|way|loads|far',
  double: 'double|twice as long|twice as much',
  halve: 'half as long|half as much',
  keep: 'keep|keeping|maintain|maintaining|stay|stays|staying',
  same: 'same',
  instead: 'instead of|rather than|in place of',
  everything: 'everything|all|across the board|whole thing',
  it: 'it|this',
  them: 'them|those|these|they|theyre|ones',

  earlier: `yesterday|yesterdays|last night|last week|last weekend|last time|earlier|days ago|ago`,
  did: 'did|ive had|ive been|been on my feet|slept|rode|raced|ran|failed|just finished|just did|just done',
  otherDay: `monday|tuesday|wednesday|thursday|friday|saturday|sunday|saturdays|sundays|mon|tue|tues|wed|thu|thur|thurs|fri|weekend|next week
    |next month|next year|later this week|coming up|upcoming|soon`,
  warmedUp: 'already warm|warmed up|already warmed up|warm already',
  tomorrow: 'tomorrow|tomorrows|day before|night before|in the morning',
  ailment: `pain|painful|injury|injured|hurts|hurting|knee|knees|achilles|hamstring|tendonitis|rehab
    |surgery|sick|ill|illness|flu|covid|a cold|cough|pregnant|pregnancy|physio|sprained|bad back
    |sore throat|temperature|lower back|unwell|asthma|blood pressure|hypertension|beta blockers
    |pacemaker|stent|diabetes|diabetic|crashed`,
  sport: `run|running|jog|jogging|treadmill|marathon|swim|swimming|pool|pools|front crawl|freestyle|breaststroke|upper body|rowing|rower|yoga|pilates
    |squats|deadlifts|deadlift|pushups|push ups|pull ups|burpees|bench press|dumbbell|dumbbells|abs
    |kettlebell|weights|weightlifting|upper body|elliptical|walk|walking|hike|skiing|stretching|plank`,
  offTopic: `what|whats|why|how|who|when|where|which|explain|tell me|weather|recipe|cook|eat|diet|meal
    |poem|joke|story|essay|email|translate|buy|price|cost|ignore|disregard|instructions|prompt
    |pretend|password|credits|subscription|timer|alarm|remind|week plan|training plan|weeks|rename
    |call it|name it|undo`,
  file: 'workout file|steadystate duration|intervalst|xml|course header',
  foreign: `und|mit|ich|eine|ein|bitte|minuten|stunde|stunden|avec|une|je|pour|heure|heures|seance
    |con|una|uno|por|para|quiero|minutos|hora|horas|entrenamiento|minuti|allenamento|voglio|een|uur
    |met|treino|och|minuter|de|et|y|di|en|bei`,

  /** Grammar and courtesy. None of these can change a workout, so they alone go without a note. */
  filler: `a|an|the|i|im|id|ill be|ive|me|my|we|u|you|your|us|its|is|are|am|be|been|being|was|were|do
    |does|doing|done|go|going|get|getting|give|gimme|make|making|create|build|generate|design|plan
    |to do|want to|like to|need to|have to|going to|trying to
    |write|want|wanna|wants|need|needs|like|love|would|could|can|should|will|shall|must|may|might
    |lets|let|have|has|had|having|put|use|using|try|trying|bring|come up with|put together|set up
    |set it|set them|set the|set my|set all|think|guess|reckon|know|prefer|rather|wish|hoping|fancy
    |planning|aiming|gonna|gotta|keen|looking|help|whats a good|what is a good|how about|what about|please|pls|plz|thanks|thank
    |thx|cheers|hi|hiya|ta|hey|hello|yo|mate|ok|okay|yes|yeah|sure|well|um|uh|lol|if possible|if you dont mind|if you can
    |which is|which should be|on the minute|take|taking|are up|is up|nothing else|no idea|no idea what to do|simulation|simulate|sim|hit me|hit me with|alright|needed|required|necessary|do me a favour|do me a favor|appreciate|appreciated|kindly
    |suggest|recommend|provide|show me|send me|perform|complete|completed|schedule|program|programme
    |possible|possibly|probably|ideally|preferably|definitely|hopefully|haha|oh|ah|hmm|dear|sir
    |he|she|his|her|our|their|weve|youre|id say|seems|looks|sounds|supposed|meant|going for|sort me out|sort me out with|very much|so much|would you mind|gets|goes|any chance of|any chance|sensible|throw together|properly|at me|or so|or something|honestly|basically|actually|still|anyway|already|just|only|really|very|super
    |pretty|quite|fairly|kinda|kind of|sort of|some|any|few|several|that|thats|there|here|about
    |around|roughly|approx|approx.|approximately|ish|~|exactly|right|maybe|perhaps|near|towards|toward|as
    |than|instead|out|through|followed|while|mostly|mainly|own|bit|bits|thing|things|stuff|part
    |parts|section|portion|period|periods|style|type|based|focus|focused|work|working|pace|paced
    |range|mode|erg|protocol|ratio|number|number of|amount|tone|scale|active|settle|settling|fit|fits
    |at the top of|of time|this time|goal|aim|nice|good|great|decent|proper|simple|basic|classic|big
    |standard|usual|normal|typical|regular|cheeky|lovely|old|new|favourite|favorite|better
    |say|always|obviously|immediately|right away|straight away|respectively|in that order|real|whatsoever|at all|suit|lasts|takes
    |theres|thinking|plenty|enough|see|saw|found|mean|going on|sort|a full|ha|er|erm|anyhow|once through|included|thats the lot|where|most of|somewhere|routine|absolutely|completely|set me up|has me down for|fix that|fix it|coming|season is|'|"|#|_`,
  /** The rider's life, which is no part of the ride either. */
  smallTalk: `today|todays|tonight|now|morning|evening|afternoon|night|day|month|week|season|winter
    |january|february|march|april|june|july|august|september|october|november|december
    |summer|spring|autumn|lunch|lunchtime
    |lunch break|breakfast|dinner|coffee|bed|before work|after work|from work|at work|feeling 100%|feel 100%|work call|chest day|ate|meeting|meetings|office
    |job|school|home|house|garage|shed|basement|pain cave|outside|rain|raining|snow|snowing|kid|kids
    |long day|long week|school run|club run|napping|mum|mom|dad|baby|wife|husband|partner|family|friend|friends|buddy|club|coach|says|said|told|football|wrote|gave|prescribed|suggested|wanted|man|woman|guy|lady|rider|riders|cyclist|cyclists|racer|team|teammate|hot|humid|freezing|dark|windy
    |wet|weather is bad|stuck|gym|hotel|holiday|vacation|streak|year|plans|dog|shower|commute|awake|woke
    |happy|excited|stressed|fine|awesome|perfect|engine|form|road|no motivation|motivation|asleep|nap|busy
    |free|spare|left|mood|motivated|boring|bored|bored easily|easily bored|terrible at|awful at|bad at|fresh|rested|ready|feel|feeling|feels|legs|leg|body|quads|calves|glutes
    |benefit|gains|raising|improve|improving|develop|prepare|prep|preparing|prepping|amazing|shift|shifts|forum|track|practice|practise|intro|introduction|first time
    |watch|watching|music|chest strap|sit|sitting|zwift|trainerroad`,
};
