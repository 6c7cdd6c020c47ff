import { dayWords } from './days';
import { anyOf } from './words';

/** A kind of thing that a question asks for, and how to tell that a sentence gives it. */
export interface Detail {
  /** Tried on simplified text. */
  askedBy: RegExp;
  /** Tried on the sentence both as written and simplified. The surest sign comes first. */
  givenBy: RegExp[];
}

const number = '(?:\\d+|an?|one|two|three|four|five|six|seven|eight|nine|ten|twelve|few|couple of)';

const price: Detail = {
  askedBy: anyOf(`how much(?! time| notice), how expensive, prices?, pricing, costs?, charges?,
    fees?, rates?`),
  givenBy: [
    /\p{Sc}\s?\d|\d\s?(?:\p{Sc}|each|per\b|an hour|a month)|(?:\b|\d)(?:euros?|dollars?|pounds|bucks|quid|usd|eur|gbp|chf|kr|yen|rupees|pesos)\b|\b(?:cost|price|charge|fee|rate)s?\b\D{1,15}\d/u,
    anyOf('(?:is|are|for|it) free, free (?:of charge|entry|shipping|delivery|parking), no charge'),
  ],
};

const duration: Detail = {
  askedBy: anyOf(`how long, last(?=\\W*$), how (?:fast|quickly|soon),
    how much (?:time|notice), how many (?:minutes|hours|days|weeks), duration, turnaround, lead time`),
  givenBy: [
    anyOf(
      `(?<!\\d )${number}[ -]?(?:working |business )?(?:min|minute|h|hr|hour|day|night|week|month|year)s?`,
    ),
    anyOf('until, till'),
  ],
};

export const clockTime = anyOf(`\\d+ ?[ap]\\.?m, \\d+[:h]\\d\\d, noon, midnight, o.clock,
  (?:at|from|until|till) (?:\\d\\d?(?! [a-z]+ (?:st|street|road|rd|lane|ave|avenue))|six|seven|eight|nine|ten|eleven),
  \\d\\d? ?(?:-|–|to) ?\\d\\d?(?! (?:working|business|days|weeks|months|years|people))`);

const time: Detail = {
  askedBy: anyOf('what times?, how (?:late|early)'),
  givenBy: [clockTime],
};

const date: Detail = {
  askedBy: anyOf('whens?, (?:what|which) (?:days?|dates?|month), how often, schedule'),
  givenBy: [
    dayWords,
    clockTime,
    anyOf(`jan(?:uary)?, feb(?:ruary)?, march, apr(?:il)?, (?:in|of|until|\\d+) may, may \\d+\\w*, june?,
      july?, aug(?:ust)?, sept?(?:ember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?, spring, summer,
      autumn, winter, mornings?, afternoons?, evenings?, tomorrow, tonight, the \\d+(?:st|nd|rd|th)(?! floor),
      (?:next|this|every|each|once a|twice a) (?:day|week|month|year), weekly, monthly, \\d+/\\d+, (?:in|since) \\d{4}`),
  ],
};

const place: Detail = {
  askedBy: anyOf(`wheres?, whereabouts, (?<!email )address, location, located,
    (?<=where.{1,40})(?:based|held), (?:what|which) (?:city|town|area|country)`),
  givenBy: [
    anyOf(`(?<!the |on |free )street(?! parking), st, road, rd, avenue, ave, lane, square, boulevard, rua, rue, calle,
      located, (?:based|live|i|am|we|are) in, address`),
    anyOf(`room \\d+, next to, opposite, behind, near, downtown, corner, on the street,
      (?:at|in|under|by) (?:the|my|our) (?!moment|morning|afternoon|evening|weekend|end|summer|winter|price)\\w+,
      \\w+\\.(?:com|org|net|shop|io|co|example)`),
    /\b(?:in|at|from|(?:going|moving|moved|trip|off|ships?|deliver) to) (?!Jan|Feb|March|Apr|May|Ju[nl]|Aug|Sep|Oct|Nov|Dec|English|\w+day)\p{Lu}/u,
  ],
};

const contact: Detail = {
  askedBy: anyOf('contact, reach, (?:get )?in touch'),
  givenBy: [/@\w|\d[\d ()-]{7,}\d/, anyOf('email, phone, whatsapp, dm, (?:text|call|message) me')],
};

const age: Detail = {
  askedBy: anyOf('how old, (?:minimum )?ages?(?: limit)?'),
  givenBy: [
    anyOf('i (?:am )?\\d\\d, age[ds]?, \\d+ (?:and|or) (?:up|over|older)'),
    anyOf('years? old'),
  ],
};

const amount: Detail = {
  askedBy: anyOf('how many, how (?:big|large)'),
  givenBy: [
    /(?<![\p{Sc}\d:.])\d+\b(?! ?[ap]m|:)/u,
    anyOf('one, two, three, four, five, six, seven, eight, nine, ten, twelve, dozen'),
  ],
};

export const details = [price, duration, time, date, place, contact, age, amount];
