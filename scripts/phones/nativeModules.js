import assert from 'node:assert/strict';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { reactNative, runPackageScript } from './run.js';

const PLATFORMS = ['android', 'ios'];

const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

/** Every installed package with a podspec, so also one that only another needs. */
const findNativePackages = () =>
  Object.keys(readJson('package-lock.json').packages)
    .filter(folder => folder !== '' && existsSync(folder))
    .filter(folder =>
      readdirSync(folder).some(name => name.endsWith('.podspec')),
    )
    .map(folder => ({ ...readJson(join(folder, 'package.json')), folder }))
    .filter(({ name }) => name !== 'react-native');

/** Takes the two steps that Gradle and CocoaPods take for each library. */
const generateCode = async ({ folder, codegenConfig }, platform, output) => {
  const outputDir = resolve(output, platform, codegenConfig.name);
  const schema = join(outputDir, 'schema.json');
  mkdirSync(outputDir, { recursive: true });
  await runPackageScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    `--platform=${platform}`,
    schema,
    join(folder, codegenConfig.jsSrcsDir),
  );
  await runPackageScript(
    'react-native/scripts/generate-specs-cli.js',
    `--platform=${platform}`,
    `--schemaPath=${schema}`,
    `--outputDir=${outputDir}`,
    `--libraryName=${codegenConfig.name}`,
  );
};

/** Throws unless each native package is autolinked and passes codegen on both platforms. */
export const checkNativeModules = async output => {
  const { project, dependencies } = JSON.parse(
    (await reactNative('config')).stdout,
  );
  const packages = findNativePackages();
  rmSync(output, { recursive: true, force: true });

  const checkPlatform = async platform => {
    assert(project[platform], `The ${platform} project was not found.`);
    for (const library of packages) {
      assert(
        dependencies[library.name]?.platforms[platform],
        `${library.name} is not autolinked on ${platform}.`,
      );
      if (library.codegenConfig) await generateCode(library, platform, output);
    }
  };
  await Promise.all(PLATFORMS.map(checkPlatform));
  return packages.map(({ name }) => name);
};
