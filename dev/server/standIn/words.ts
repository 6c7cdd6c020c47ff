import { stemmer } from '@orama/stemmers/english';

const fillers = new Set(
  `a about actually again all also alright am an and any anybody anyone anything anywhere are around
  as ask at be because been being bit btw but by can cannot chance come could curious currently did
  do does doing each else even ever every exactly find fine for from get give go going good got guys
  had happen has have having he her here him his hoping how hows i idea if im in info information
  interested into is it its just kind kinds know let like look looking lot make many may maybe me
  might mind more much must my near nearby need needed new next no normally not now of offer oh ok
  okay on once one ones or our out over per please pls possible possibly provide question quick really
  remind right run said say she should so some somebody someone something somewhere soon sorry sort
  still such sure take tell than that thats the their them then there these they thing things think
  this those though to too type types u up ur us use usual usually very wanna want wanted was way we
  well were what whats when whens where wheres which who whos why will with wonder wondering would
  yet you your youre yours yourself available allowed allow accept details detail option options far stuff put`.split(
    /\s+/,
  ),
);

const synonyms = [
  'open opening close closed closing shut',
  'class lesson workshop course teach taught',
  'ship deliver delivery postage',
  'buy bought purchase sell sold sale',
  'pay paid payment',
  'book reserve reservation register signup enrol enroll appointment',
  'kid child children',
  'dog puppy',
  'cat kitten',
  'start begin began',
  'end finish',
  'refund return',
  'cancel cancellation cancelled',
  'away holiday vacation trip travel travelling',
  'job work occupation profession',
  'commission custom bespoke',
  'beginner novice newbie experience',
  'favourite favorite fave fav love prefer',
  'recommend recommendation suggest best',
  'photo picture pic photograph',
  'film movie',
  'show gig concert',
  'food eat meal dish',
  'bike bicycle',
  'repair fix mend',
  'colour color',
  'name named called',
  'abroad international internationally worldwide overseas',
  'online remote remotely virtual zoom',
  'people person student guest participant',
  'allergy allergic allergen',
  'birthday bday',
  'live based',
  'hour hourly',
  'month monthly',
];

/** The stemmer cuts "restring" to "restr" but "restringing" to "restring", so such stems go round again. */
function stemOf(word: string): string {
  const stem = stemmer(word);
  return /(?:ing|ed)$/.test(stem) ? stemmer(stem) : stem;
}

const commonStems = new Map(
  synonyms.flatMap((group) => {
    const stems = group.split(' ').map(stemOf);
    return stems.map((stem) => [stem, stems[0] ?? stem] as const);
  }),
);

const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** Lower case, without accents, curly apostrophes or contractions. */
export function simplify(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\b\w{2,6}n['’]t\b/g, 'not')
    .replace(/['’](?:s|re|m|ve|ll|d)\b/g, '')
    .replace(/\b(wi|e|sign)[- ](fi|mail|up)\b/g, '$1$2')
    .replace(/\be-(?=[a-z])/g, 'e')
    .replace(/\bworks? on\b(?! (?:\w+days?|weekends?|the|an?|my)\b)/g, 'repair')
    .replace(
      /(?<=\b(?:your|my|our|the|opening|business|office|shop|store|studio) |^)hours\b/g,
      'open',
    )
    .replace(/\bcustom (?:work|orders?|pieces?)\b/g, 'custom');
}

/** What a text is about: the stems of its words, less those that say nothing. */
export function termsOf(text: string): string[] {
  const stems = [...segmenter.segment(simplify(text))]
    .filter(({ isWordLike, segment }) => isWordLike && !fillers.has(segment))
    .filter(({ segment }) => !/^[a-z]$/.test(segment))
    .map(({ segment }) => stemOf(segment));
  return [...new Set(stems.map((stem) => commonStems.get(stem) ?? stem))];
}

const sentenceEnd =
  /(?<=[!?؟]|(?<!\b(?:mr|mrs|ms|dr|st|approx|e\.g|i\.e|incl|vs))\.)(?<![ap]\.m\.(?= (?:to|on|and|until|-)\b))\s+|(?<=[。！？])/i;

export function sentencesOf(line: string): string[] {
  return line
    .split(sentenceEnd)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}

/** Matches any of these patterns as whole words. They are separated by commas. */
export function anyOf(patterns: string): RegExp {
  return new RegExp(`\\b(?:${patterns.trim().split(/,\s+/).join('|')})\\b`);
}

export function without(text: string, pattern: RegExp): string {
  return text.split(pattern).join(' ');
}
