import { buildBundle } from './buildBundle';
import { listBundleErrors, MAX_BYTECODE_BYTE_COUNT } from './bundleRules';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform);
  const size = formatMegabytes(bundle.bytecodeByteCount);
  const limit = formatMegabytes(MAX_BYTECODE_BYTE_COUNT);
  console.log(
    `${platform}: ${size} of Hermes bytecode (limit ${limit}) from ${bundle.sourcePaths.length} sources`,
  );

  for (const error of listBundleErrors(bundle)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
