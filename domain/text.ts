const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

type TextError = 'empty' | 'tooLong';

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Validates the trimmed `text` as a required field. */
export function validateText(
  text: string,
  maxLength: number
): TextError | null {
  const length = countCodePoints(text.trim());
  if (length === 0) return 'empty';
  return length > maxLength ? 'tooLong' : null;
}

/** Folds case, character width, the iOS keyboard's apostrophe and katakana to one comparable form. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(KATAKANA_PATTERN, character =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
    );
}

/** Returns whether `text` contains every whitespace-separated term of `query`. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every(term => normalizedText.includes(term));
}
