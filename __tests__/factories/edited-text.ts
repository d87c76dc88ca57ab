// Random highlights on a text, and random edits to it that keep track of where each word went.
import { describeQuote, locateQuote } from '~/lib/highlights/anchor';
import { searchable } from '~/lib/text/searchable';
import { overlapping } from '~/lib/text/spans';

type Word = { text: string };
/** Gives a whole number below `limit`. */
type Random = (limit: number) => number;

function laidOut(paragraphs: Word[][]) {
  let text = '';
  const words = paragraphs.flatMap((paragraph) =>
    paragraph.map((word, index) => {
      const from = text.length;
      text += word.text + (index < paragraph.length - 1 ? ' ' : '\n\n');
      return { word, from, to: from + word.text.length };
    }),
  );
  return { text: searchable(text), words };
}

/** In a tenth of the paragraphs, words are changed, added or dropped, or the paragraph is split, moved or deleted. */
function edited(original: Word[][], random: Random): Word[][] {
  const vocabulary = original.flat();
  const newWords = (length: number) => Array.from({ length }, () => ({ ...vocabulary[random(vocabulary.length)]! }));
  const paragraphs = original.map((words) => [...words]);
  for (let left = Math.ceil(original.length / 10); left > 0; left--) {
    const index = random(paragraphs.length);
    const words = paragraphs[index]!;
    const at = random(words.length);
    const edits = [
      () => words.splice(at, 1 + random(3), ...newWords(1 + random(3))),
      () => words.splice(at, 0, ...newWords(1 + random(12))),
      () => words.splice(at, 1 + random(6)),
      () => paragraphs.splice(index + 1, 0, words.splice(at)),
      () => paragraphs.splice(index, 0, newWords(30)),
      () => paragraphs.splice(random(paragraphs.length), 0, ...paragraphs.splice(index, 1)),
      () => paragraphs.splice(index, 1),
    ];
    edits[random(edits.length)]!();
  }
  return paragraphs;
}

/**
 * What becomes of highlights of 1 to 40 words after the edits. One is `wrong` if it has none of its own words, or takes
 * in an old word that it never quoted. One that is not placed is `gone` if under half of its words are left.
 */
export function highlightsAfterEdits(text: string, count: number, random: Random) {
  const paragraphs = text.split(/\n+/).map((line) => (line.match(/\S+/g) ?? []).map((word) => ({ text: word })));
  const [before, after] = [laidOut(paragraphs), laidOut(edited(paragraphs, random))];
  const [old, left] = [before, after].map(({ words }) => new Set(words.map(({ word }) => word)));
  return Array.from({ length: count }, () => {
    const first = random(before.words.length);
    const chosen = before.words.slice(first, first + 1 + random(40));
    const own = chosen.map(({ word }) => word);
    const quote = describeQuote(before.text, { from: chosen[0]!.from, to: chosen.at(-1)!.to });
    const span = locateQuote(after.text, quote);
    if (!span)
      return { quote, outcome: own.filter((word) => left!.has(word)).length > own.length / 2 ? 'lost' : 'gone' };
    const found = after.text.source.slice(span.from, span.to);
    const covered = overlapping(after.words, span).filter(({ word }) => old!.has(word));
    const isRight =
      covered.some(({ word }) => own.includes(word)) &&
      covered.every(({ word }) => own.some(({ text }) => text === word.text));
    return { quote, found, outcome: isRight ? 'placed' : 'wrong' };
  });
}
