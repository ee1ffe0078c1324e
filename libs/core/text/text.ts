const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Returns the length that limits apply to: code points after trimming. */
export function getTextLength(text: string): number {
  // Runs on every keystroke, where Array.from would allocate one string per character.
  return text.trim().replace(SURROGATE_PAIR_PATTERN, '_').length;
}

/** Replaces each run of line breaks with one space. */
export function replaceLineBreaks(text: string): string {
  return text.replace(/[\n\v\f\r\u0085\u2028\u2029]+/g, ' ');
}
