export interface Bundle {
  /** Relative to the project root. */
  sourcePaths: string[];
  bytecodeByteCount: number;
}

export const MAX_BYTECODE_BYTE_COUNT = 3_200_000;

const FORBIDDEN_SOURCE_PATTERNS = [
  /^(dev|test|e2e|bench|scripts)\//,
  /\.test\.tsx?$/,
  /node_modules\/(react-native-web|romcal|@romcal)\//,
];

/** Returns one message for each reason that `bundle` must not be released. */
export function listBundleErrors({
  sourcePaths,
  bytecodeByteCount,
}: Bundle): string[] {
  const errors = sourcePaths
    .filter(path =>
      FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(path)),
    )
    .map(path => `contains the development module ${path}`);

  // Paths with another root would match no pattern and pass unnoticed.
  if (!sourcePaths.includes('index.js')) {
    errors.push('sourcePaths must include the entry file index.js');
  }
  if (bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    errors.push(
      `bytecodeByteCount must be at most ${MAX_BYTECODE_BYTE_COUNT}, received ${bytecodeByteCount}`,
    );
  }
  return errors;
}
