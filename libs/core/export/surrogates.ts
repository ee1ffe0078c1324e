// UTF-8 cannot encode a lone surrogate, so one would fail the file write.

const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

function mapLoneSurrogates(
  text: string,
  getReplacement: (codeUnit: number) => string,
): string {
  return text.replace(SURROGATE_PATTERN, match =>
    match.length === 2 ? match : getReplacement(match.charCodeAt(0)),
  );
}

export function replaceLoneSurrogates(text: string): string {
  return mapLoneSurrogates(text, () => REPLACEMENT_CHARACTER);
}

/** Writes each lone surrogate in `json` as an escape, which `JSON.stringify` does not do in every Hermes version. */
export function escapeLoneSurrogates(json: string): string {
  return mapLoneSurrogates(json, codeUnit => `\\u${codeUnit.toString(16)}`);
}
