const WORD = /[a-z]+|\d+/g;
const APOSTROPHES = /['’]/g;

/** Returns the lower-case words and numbers of `text`: `I-term LPF1` gives i, term, lpf and 1. */
export function splitWords(text: string): string[] {
  // Labels are in British spelling, and the firmware's terms in American.
  const normalizedText = text
    .toLowerCase()
    .replace(APOSTROPHES, '')
    .replace(/centre/g, 'center');
  return normalizedText.match(WORD) ?? [];
}

/**
 * Returns whether `word` would start with `typedWord` after one correction: a letter replaced,
 * removed or inserted, or two adjacent letters swapped.
 */
export function startsWithOneTypo(word: string, typedWord: string): boolean {
  let typoIndex = 0;
  while (typoIndex < typedWord.length && word[typoIndex] === typedWord[typoIndex]) typoIndex += 1;

  const typedRest = typedWord.slice(typoIndex);
  const swappedRest = typedRest.charAt(1) + typedRest.charAt(0) + typedRest.slice(2);
  return (
    word.startsWith(typedRest.slice(1), typoIndex + 1) ||
    word.startsWith(typedRest.slice(1), typoIndex) ||
    word.startsWith(typedRest, typoIndex + 1) ||
    word.startsWith(swappedRest, typoIndex)
  );
}
