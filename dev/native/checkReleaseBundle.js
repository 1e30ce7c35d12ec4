import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from './projectPaths';
import {runReactNative} from './runReactNative';

const TOOLING_DIRECTORY_NAMES = ['dev', 'test'];

const HERMESC_PATH_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns those of `sourcePaths` that lie in dev/ or test/. */
export const findToolingSources = sourcePaths =>
  sourcePaths.filter(sourcePath => {
    const relativePath = path.relative(ROOT_DIRECTORY, sourcePath);
    return TOOLING_DIRECTORY_NAMES.includes(relativePath.split(path.sep)[0]);
  });

const checkSources = sourceMapPath => {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  assert.ok(
    sources.includes(path.join(ROOT_DIRECTORY, 'index.js')),
    `${sourceMapPath} does not list index.js by its absolute path`,
  );
  const toolingSources = findToolingSources(sources);
  assert.equal(
    toolingSources.length,
    0,
    `The release bundle contains ${toolingSources.join(', ')}`,
  );
};

const compileBytecode = (bundlePath, bytecodePath) => {
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_PATH_BY_HOST[process.platform]}`,
  );
  execFileSync(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
};

/**
 * Builds and compiles the release bundle of `platform` in `outputDirectory`.
 * Returns the size of the bytecode in bytes.
 */
export const checkReleaseBundle = (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative(
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    // The native builds do not minify for Hermes either.
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
  );
  checkSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  return fs.statSync(bytecodePath).size;
};
