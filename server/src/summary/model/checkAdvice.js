import { splitSentences } from "../sentences.js";

const LATER_ARRIVAL_PATTERNS = [
  /\b(no|not|n.t|without)\b[^.]{0,20}\b(rush|hurry)/i,
  /\b(take your time|sleep in|plenty of time|(have|got) (some |a little )?(extra|more|spare) time)\b/i,
  /\b(stay|wait|remain|relax)\b[^.]{0,15}\b(home|hotel|office|work)\b/i,
  /\b(delay|postpone|push back|put off|adjust|shift) (your|leaving|going|heading|setting)\b/i,
  /\b(wait|hold off)\b[^.]{0,30}\b(before|to|on) (you )?(leav|head|go|set|driv|travel)/i,
  /\b(no need|not need|n.t need|n.t have|not have) to (leave|head|go|get|be|arrive|set)\b/i,
  /\b(do not|don.t) (leave for|head|go|set o|drive|come)/i,
  /\b(airport|gate|terminal|home|set o(ff|ut)|show up|turn up|head out)\b[^.,:]{0,25}\blater\b/i,
];
// In the other parts these words describe the flight. In the advice they describe the reader.
const LATER_ADVICE_PATTERN =
  /\blater\b(?! (flight|connection|option))|\b(for|by|at|to|around) the (new|revised|updated|delayed|estimated) (departure |arrival |boarding )?time|accordingly/i;

const RIGHTS_PATTERN = /refund|compensat|reimburs|entitle|money back|\bowe[ds]?\b|eligible/i;
const PROMISE_PATTERN =
  /\b(are|re|is|will be) (entitled|owed|due)|guarantee|\b(must|will) (pay|get)/i;
const RIGHTS_WORDING = "may be entitled";

/** Returns the first fragment that advises reaching the airport later, or null. */
export function findLaterArrivalAdvice(text, todo) {
  const matchedPattern = LATER_ARRIVAL_PATTERNS.find((pattern) => pattern.test(text));
  return matchedPattern?.exec(text)[0] ?? LATER_ADVICE_PATTERN.exec(todo)?.[0] ?? null;
}

/** Returns the first sentence on rights that the facts lack or that reads as a promise, or null. */
export function findMisstatedRights(text, factsText) {
  const isSupported = (sentence) =>
    factsText.includes(RIGHTS_WORDING) &&
    sentence.includes(RIGHTS_WORDING) &&
    !PROMISE_PATTERN.test(sentence);
  const sentences = splitSentences(text);
  return (
    sentences.find((sentence) => RIGHTS_PATTERN.test(sentence) && !isSupported(sentence)) ?? null
  );
}

/** Returns the required wording if the facts mention rights and `todo` does not, else null. */
export function findOmittedRights(todo, factsText) {
  const isOmitted = factsText.includes(RIGHTS_WORDING) && !todo.includes(RIGHTS_WORDING);
  return isOmitted ? RIGHTS_WORDING : null;
}
