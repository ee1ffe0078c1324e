/** Returns the length that limits apply to: code points after trimming. */
export function getTextLength(text: string): number {
  return Array.from(text.trim()).length;
}

/** Replaces each run of line breaks with one space. */
export function replaceLineBreaks(text: string): string {
  return text.replace(/[\n\v\f\r\u0085\u2028\u2029]+/g, ' ');
}
