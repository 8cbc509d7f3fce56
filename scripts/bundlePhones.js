// Checks as much of a phone build as can be checked without the phone SDKs, and
// leaves the release bundles in build/.
import { mkdir, readFile, rm } from 'node:fs/promises';
import { checkNativeModules } from './phones/nativeModules.js';
import { findMissingGlobals } from './phones/missingGlobals.js';
import { reactNative, run } from './phones/run.js';

const HERMESC = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

/** Compiles to bytecode and returns the compiler's warnings. */
const compile = async bundle => {
  if (!HERMESC) {
    console.warn('No hermesc is published for this processor: not compiled.');
    return '';
  }
  const { stderr } = await run(
    `node_modules/hermes-compiler/hermesc/${HERMESC}`,
    ['-emit-binary', '-O', '-out', `${bundle}.hbc`, bundle],
  );
  return stderr;
};

const bundleFor = async platform => {
  const folder = `build/${platform}`;
  const bundle = `${folder}/index.bundle`;
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  );
  const warnings = await compile(bundle);
  const sourceMap = JSON.parse(await readFile(`${bundle}.map`, 'utf8'));
  const missing = findMissingGlobals(sourceMap, warnings);
  if (missing.length > 0) {
    throw new Error(
      `The ${platform} bundle uses globals that React Native lacks:\n${missing.join('\n')}`,
    );
  }
  console.log(`${bundle}: ${sourceMap.sources.length} modules`);
};

const names = await checkNativeModules('build/codegen');
console.log(`${names.length} native modules link and pass codegen`);
await bundleFor('android');
await bundleFor('ios');
