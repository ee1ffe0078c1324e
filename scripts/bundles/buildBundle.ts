import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import type { Bundle } from './bundleRules';

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Builds a release bundle in `build/<platform>` with the Metro and hermesc flags that Gradle and Xcode use. */
export function buildBundle(platform: string): Bundle {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/main.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${outputDirectory}/main.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    sourcePaths: sourceMap.sources.map(source => relative('.', source)),
    bytecodeByteCount: statSync(bytecodePath).size,
  };
}
