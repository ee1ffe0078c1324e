/** Writes the verse ranges of a Scripture citation with en dashes. */
export function formatCitation(citation: string): string {
  return citation.replace(/-/g, '–');
}
