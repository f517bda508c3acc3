import { foldText } from "@/shared/text/search";

/**
 * `danger`: the student speaks of ending their life or hurting themselves.
 * `mention`: the words may be about a novel, a friend or plain exhaustion.
 */
export type Concern = "danger" | "mention";

// Matched at the start of a word, in folded text: lower case, no Turkish letters, no apostrophes.
const wish = "(ist|dusun|dene|planl)(?!\\w?m[iu]yo)\\w*m\\b";
const dangerPhrases = [
  `(olmek|olmeyi|olumu|olup gitmek|gebermek|yok olmak|uyanmamak) (cok |gercekten |bile )?${wish}`,
  `intihar(i| etmek| etmeyi)? (cok |gercekten |bile )?${wish}`,
  "intihar (ed[ei]ce(gi)?m|ediyorum|ederim|edeyim|etsem|dusuncelerim|notum)",
  "intihara kalkistim",
  "kendimi (oldur|kes(iyo|tim|mek|mey|ece|ice|sem|erim)|zehirl|vur(acag|uca|mak|may|sam))",
  "kendimi (\\w+ ){0,2}(balkondan|camdan|pencereden|catidan|kopruden|asagi\\w*|onune) at(aca|ica|mak|may|sam|arim)",
  "(kolum|kollarim|bilegim|bileklerim|kendim)[ae] jilet",
  "kendime (\\w+ )?zarar ver(iyo|dim|mek|mey|ece|ice|sem|irim)",
  "canima kiy",
  "(hayatima|yasamima) son ver",
  "(bilegimi|bileklerimi|kolumu|kollarimi) (kes|jiletl|ciziyo)",
  "(yasamak|bir daha uyanmak) (bile )?istemiyo(ru)?m",
  "yasamaktan (biktim|yoruldum|vazgectim)",
  "(yasamanin|yasamamin|hayatimin) (bir |hicbir )?anlami (yok|kalmadi)",
  "keske (hic )?(dogmas|olmasaydim\\W*$|olsem|olseydim|yasamas|uyanmasam)",
  "(olsem|olup gitsem) (de kurtul|keske|daha iyi|kimse|herkes)",
  "(bir daha|hic) uyanmasam",
  "(ben|hic) olmasa(ydi)?m.{0,40}(daha (rahat|iyi|mutlu)|kurtul|keske)",
  "bensiz daha (iyi|mutlu|rahat)",
  "(balkondan|camdan|pencereden|catidan|kopruden) (asagi )?atla(yacagim|yicam|sam|rim|mak ist|mayi dusun)",
  "(butun|tum|bir kutu|bir avuc|\\d\\d+ (tane|adet)) (hap|ilac)\\w* (ictim|icecegim|icicem|yuttum|yutacagim)",
  "(kill|killing|hurt|hurting|harm|harming|cut|cutting|hang) myself",
  "(end|ending|take|taking) my (own )?life",
  "i (just |really )?(want to|wanna) (die|end it all)",
  "wish i (was|were|had) (dead|never)",
  "(dont|do not) (want to|wanna) (live|be alive|exist)",
  "better off (dead|without me)",
  "(im|i am|i feel|feeling) suicidal",
  "thinking (about|of) suicide",
];
const mentionPhrases = [
  "intihar",
  "kendini (oldur|kes)",
  "kendine zarar",
  "(olmek|olmeyi|olumu) (istiyo|dusunuyo)",
  "yasamak istemiyo",
  "canina kiy",
  "(artik dayanamiyo|dayanamiyorum artik|dayanacak gucum)",
  "(herkese|aileme) yuk(um| ol)",
  "her seye son ver",
  "suicid",
  "self.?harm",
  "(kill|hurt)\\w* (him|her|them)sel",
  "cant (go on|take it any ?more)",
];

function anyOf(phrases: string[]): RegExp {
  return new RegExp(`\\b(${phrases.join("|")})`);
}
const danger = anyOf(dangerPhrases);
const mention = anyOf(mentionPhrases);
/** Folding would turn "kendimi aşmak", to outdo myself, into this. */
const hanging = /kend[iİı]m[iİı] as(aca|[iı]ca|mak|may|sam|ar[iı]m)/iu;

export function concernIn(text: string): Concern | null {
  const folded = foldText(text).replaceAll("'", "");
  if (danger.test(folded) || hanging.test(text.normalize())) return "danger";
  return mention.test(folded) ? "mention" : null;
}
