/** Converts a phrase to a sentence: "light snow" becomes "Light snow." */
export function formatSentence(phrase) {
  return `${phrase[0].toUpperCase()}${phrase.slice(1)}.`;
}

/** Inverse of `formatSentence`. */
export function formatPhrase(sentence) {
  return `${sentence[0].toLowerCase()}${sentence.slice(1, -1)}`;
}

/** Joins the non-null entries of `sentences` into a paragraph. */
export function joinSentences(sentences) {
  return sentences.filter((sentence) => sentence !== null).join(" ");
}
