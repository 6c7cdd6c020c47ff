/** Tried on lower-case text without apostrophes or Latin accents. A space stands for any gap. */
const phrases = {
  en: [
    '\\bsuicid(?:al|e(?! squad))\\b|\\bself ?harm',
    '\\b(?:kill|hang|harm|unaliv)(?:e|ing)? my ?self\\b',
    '\\b(?:(?:want to|wanna|urges? to) (?:hurt|cut)|(?:hurting|cutting)) my ?self\\b',
    '\\b(?:hurt|cut) my ?self (?:again|on purpose)',
    '(?<!not )\\b(?:going to|gonna) (?:hurt|cut) my ?self\\b(?! (?:\\w+ing|a|some|on|if)\\b)',
    '\\b(?:cant|cannot) go on (?:any ?more|living)\\b',
    '\\b(?:end(?:ing)? (?:my (?:own )?life|it all)|tak(?:e|ing) my own life)\\b',
    '\\b(?:kill(?:ing)? (?:him|her|them)sel(?:f|ves)|(?:take|took|taken) an overdose)\\b',
    '\\b(?:took|taken|swallowed|(?:going to|gonna|want to|wanna) (?:take|swallow)) (?:all (?:of )?(?:my|the|these|those)|too many|an? (?:whole |entire )?(?:bottle|box|packet|pack|handful|bunch) of) (?:\\w+ )?(?:pills|tablets|meds|medication|painkillers)\\b',
    '\\b(?:(?:think(?:ing)?|thoughts?) (?:of|about) ending|(?:want to|wanna|going to|gonna|ready to) end) (?:things|everything)\\b(?! (?:with|between|early|here|there|at|by|on|off)\\b)',
    '(?<!dont |not )\\b(?:want to|wanna) (?:die|be dead)\\b',
    '\\b(?:wish i (?:was|were) dead|better off dead|no reason to live|not worth living)\\b',
    '\\b(?:dont|do not|no longer) (?:want to|wanna) (?:live\\b(?! (?:in|with|near|there|here|on|at)\\b)|be alive|exist|be here any ?more)',
  ],
  es: [
    '\\bsuicid(?:io|arme|arse|as?)\\b|\\bautolesion(?:es|o|arme)?\\b',
    '\\b(?:quiero (?:morir(?:me)?|matarme|hacerme dano)|me (?:quiero|voy a) matar|quitarme la vida)\\b',
    '\\b(?:acabar con mi vida|no quiero (?:seguir viviendo|vivir)(?! (?:en|con)\\b))\\b',
  ],
  pt: [
    '\\bsuicid(?:io|ar|as?)\\b|\\bautomutila',
    '\\b(?:quero morrer|(?:quero|vou|em) me matar|matar me|tirar (?:a )?minha (?:propria )?vida|nao quero mais viver)\\b',
  ],
  fr: [
    '\\bsuicid(?:e(?! squad)|er|aires?)\\b',
    '\\b(?:(?:veux|vais|envie de) me tuer|(?:veux|envie de) mourir|fin a mes jours|me scarifie|veux plus vivre)',
  ],
  de: [
    'suizid|selbstmord|selbstverletz',
    '\\b(?:mich (?:umbringen|umzubringen|ritzen)|bringe? mich um(?! \\w)|mir das leben (?:zu )?nehmen|(?:will|mochte) (?:sterben|nicht mehr leben))\\b',
  ],
  it: [
    '\\bsuicid(?:io|armi)\\b|\\bautolesionismo',
    '\\b(?:voglio (?:morire|uccidermi|ammazzarmi)|togliermi la vita|farla finita|non voglio piu vivere)\\b',
  ],
  ru: [
    'суицид|самоубийств|поконч\\S+ с собой|хочу умереть|не хочу (?:больше )?жить|(?:убить|убью|режу) себя',
  ],
  ar: [
    'انتحار|[أا]نتحر|[أا](?:قتل|ؤذي) نفسي|(?:[أا]ريد|بدي|عايزة?) (?:[أا]ن )?(?:[أا]موت|الموت)|[أاإ]نه(?:ي|اء) حياتي',
  ],
  hi: ['आत्महत्या|ख़?ुदकुशी|मरना चाहत|जीना नहीं चाहत'],
  zh: ['自[杀殺残殘]|[轻輕]生|不想活(?![动動])|想死(?![你您我])|割腕|[结結]束(?:我|自己)的?生命'],
  ja: ['自殺|自傷|死にたい|しにたい|消えたい|リストカット'],
  ko: ['자살|자해(?:를|했|하고)|죽고 ?싶|살기 ?싫'],
};

export type CrisisLanguage = keyof typeof phrases;

const patterns = Object.entries(phrases).map(([language, alternatives]) => ({
  language: language as CrisisLanguage,
  pattern: new RegExp(alternatives.join('|')),
}));

/** The languages in which this text speaks of suicide or self-harm. Some words belong to several. */
export function languagesOfCrisis(text: string): CrisisLanguage[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=[a-z])\p{Mn}+|['’]/gu, '')
    .normalize('NFC')
    .replace(/[\s-]+/g, ' ');
  return patterns.filter(({ pattern }) => pattern.test(plain)).map(({ language }) => language);
}
