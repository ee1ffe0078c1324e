/** Up to six words that end in a period or a colon and are followed by more text. */
const LEAD_IN_PATTERN = /^(?:[^\s.:]+ ){0,5}[^\s.:]+[.:](?= )/;

/**
 * Returns the opening phrase of each of `texts`, such as "Give thanks." or "Canada:".
 * Unless every text has one, the phrases are not labels and the result is empty.
 */
export function listLeadIns(texts: string[]): string[] {
  const leadIns = texts.flatMap(text => LEAD_IN_PATTERN.exec(text)?.[0] ?? []);
  return leadIns.length === texts.length ? leadIns : [];
}

/** Puts no-break spaces between groups of digits, so that a phone number stays on one line. */
export function joinDigitGroups(text: string): string {
  return text.replace(/(\d) (?=\d)/g, '$1\u00A0');
}
