/** Excludes surrogates, because half of a pair cannot be normalized. */
const NON_ASCII_PATTERN = /[\u0080-\ud7ff\ue000-\uffff]/g;

/** Combining accents, and the selector that an emoji may or may not carry. */
const IGNORED_MARK_PATTERN = /[\u0300-\u036f]|\ufe0f/g;

/** Characters that Unicode decomposition does not reduce to what a keyboard types. */
const REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
};

const foldedCharacterCache = new Map<string, string>();

function foldCharacter(character: string): string {
  let foldedCharacter = foldedCharacterCache.get(character);
  if (foldedCharacter === undefined) {
    const baseCharacter = character
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_MARK_PATTERN, '');
    foldedCharacter = REPLACEMENTS[baseCharacter] ?? baseCharacter;
    foldedCharacterCache.set(character, foldedCharacter);
  }
  return foldedCharacter;
}

/** Removes differences of case, accents and typographic punctuation. The length can change. */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_PATTERN, foldCharacter).toLowerCase();
}

/** Converts an index of `foldText(text)` to an index of `text`. A combining accent stays with its letter. */
export function getSourceIndex(text: string, foldedIndex: number): number {
  let sourceIndex = foldedIndex;
  for (const { 0: character, index } of text.matchAll(NON_ASCII_PATTERN)) {
    const foldedLength = foldCharacter(character).length;
    if (index + foldedLength > sourceIndex) {
      return Math.min(sourceIndex, index + 1);
    }
    sourceIndex += 1 - foldedLength;
  }
  return sourceIndex;
}
