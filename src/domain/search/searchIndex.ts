import { uniq } from 'es-toolkit';
import { splitWords, startsWithOneTypo } from './words';

export interface SearchEntry<Target> {
  readonly target: Target;
  /** What the entry is called. A query that spells a whole name ranks highest. */
  readonly names: readonly string[];
  /** Related words, such as the page title. They match, but rank below the names. */
  readonly keywords: readonly string[];
}

interface IndexedEntry<Target> {
  readonly target: Target;
  /** The names without spaces and punctuation, so that `feed forward` finds `feedforward`. */
  readonly compactNames: readonly string[];
}

/** By entry index. */
type Scores = Map<number, number>;

interface SearchIndex<Target> {
  readonly entries: readonly IndexedEntry<Target>[];
  readonly weightsByWord: ReadonlyMap<string, Scores>;
}

const FIELD_WEIGHTS = { name: 3, keyword: 1 };
const WORD_MATCH_FACTORS = { whole: 1, prefix: 0.7, typo: 0.5 };
const PHRASE_SCORES = { whole: 100, prefix: 4, inside: 2 };

/** Shorter text is inside, or one typo away from, too many unrelated words. */
const MIN_TOLERANT_LENGTH = 4;

/** Entries that score the same keep their order, so list the most used ones first. */
export function createSearchIndex<Target>(
  entries: readonly SearchEntry<Target>[],
): SearchIndex<Target> {
  const weightsByWord = new Map<string, Scores>();
  function addWords(texts: readonly string[], entryIndex: number, weight: number): void {
    for (const word of splitWords(texts.join(' '))) {
      const weights = weightsByWord.get(word) ?? new Map<number, number>();
      weightsByWord.set(word, weights.set(entryIndex, weight));
    }
  }

  // Names come second, so that their weight replaces that of an equal keyword.
  entries.forEach(({ names, keywords }, entryIndex) => {
    addWords(keywords, entryIndex, FIELD_WEIGHTS.keyword);
    addWords(names, entryIndex, FIELD_WEIGHTS.name);
  });

  return {
    entries: entries.map(({ target, names }) => ({
      target,
      compactNames: names.map((name) => splitWords(name).join('')),
    })),
    weightsByWord,
  };
}

/** Allows for a typo only if no word starts with `queryWord`. */
function findMatchingWords(words: readonly string[], queryWord: string) {
  const completions = words.filter((word) => word.startsWith(queryWord));
  if (completions.length > 0 || queryWord.length < MIN_TOLERANT_LENGTH) {
    return completions.map((word) => ({
      word,
      factor: word === queryWord ? WORD_MATCH_FACTORS.whole : WORD_MATCH_FACTORS.prefix,
    }));
  }
  return words
    .filter((word) => startsWithOneTypo(word, queryWord))
    .map((word) => ({ word, factor: WORD_MATCH_FACTORS.typo }));
}

function scoreWord({ weightsByWord }: SearchIndex<unknown>, queryWord: string): Scores {
  const scores: Scores = new Map();
  for (const { word, factor } of findMatchingWords([...weightsByWord.keys()], queryWord)) {
    weightsByWord.get(word)?.forEach((weight, entryIndex) => {
      scores.set(entryIndex, Math.max(scores.get(entryIndex) ?? 0, weight * factor));
    });
  }
  return scores;
}

/** Returns 0 unless the entry matches every word. */
function sumWordScores(wordScores: readonly Scores[], entryIndex: number): number {
  if (!wordScores.every((scores) => scores.has(entryIndex))) return 0;
  return wordScores.reduce((sum, scores) => sum + (scores.get(entryIndex) ?? 0), 0);
}

function scorePhrase(compactNames: readonly string[], phrase: string): number {
  if (compactNames.includes(phrase)) return PHRASE_SCORES.whole;
  if (compactNames.some((name) => name.startsWith(phrase))) return PHRASE_SCORES.prefix;
  const isInside =
    phrase.length >= MIN_TOLERANT_LENGTH && compactNames.some((name) => name.includes(phrase));
  return isInside ? PHRASE_SCORES.inside : 0;
}

/** Returns the targets that match `query`, best first. */
export function searchTargets<Target>(index: SearchIndex<Target>, query: string): Target[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];

  const phrase = queryWords.join('');
  const wordScores = uniq(queryWords).map((queryWord) => scoreWord(index, queryWord));
  return index.entries
    .map(({ target, compactNames }, entryIndex) => ({
      target,
      entryIndex,
      score: sumWordScores(wordScores, entryIndex) + scorePhrase(compactNames, phrase),
    }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score || first.entryIndex - second.entryIndex)
    .map(({ target }) => target);
}
