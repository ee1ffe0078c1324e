import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import type { Bundle } from './bundleRules';

export const HERMES_PLATFORM_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_PLATFORM_DIRECTORY}/hermesc`;

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

interface BuildOptions {
  entryPath?: string;
  outputDirectory?: string;
  hermescPath?: string;
}

/** Builds a release bundle with the Metro and hermesc flags that Gradle and Xcode use. The default is the app. */
export function buildBundle(
  platform: string,
  {
    entryPath = 'index.js',
    outputDirectory = `build/${platform}`,
    hermescPath = HERMESC_PATH,
  }: BuildOptions = {},
): Bundle & { bytecodePath: string } {
  const bundlePath = `${outputDirectory}/main.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${outputDirectory}/main.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryPath}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(hermescPath, [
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
    bytecodePath,
    bytecodeByteCount: statSync(bytecodePath).size,
  };
}
