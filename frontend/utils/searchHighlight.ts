import { foldSearchText, splitSearchTerms } from './text';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into the parts that match a word of `query` and the parts between them. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  // Folding changes lengths (ß becomes ss), so each character is folded and tracked separately.
  const characters = text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? [];
  const foldedCharacters = characters.map(foldSearchText);
  const foldedText = foldedCharacters.join('');
  const characterIndexByOffset = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );

  const matchedIndexes = new Set(
    splitSearchTerms(query).flatMap((term) => {
      const offset = foldedText.indexOf(term);
      return offset < 0 ? [] : characterIndexByOffset.slice(offset, offset + term.length);
    }),
  );

  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}
