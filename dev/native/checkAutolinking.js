import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {ROOT_DIRECTORY} from './projectPaths';
import {runReactNative} from './runReactNative';

const hasNativeCode = packageName =>
  fs
    .readdirSync(path.join(ROOT_DIRECTORY, 'node_modules', packageName))
    .some(name => name === 'android' || name.endsWith('.podspec'));

/** Returns the number of native libraries. Throws if one does not autolink. */
export const checkAutolinking = () => {
  const config = JSON.parse(runReactNative('config'));
  const packageNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );

  for (const packageName of packageNames) {
    const {android, ios} = config.dependencies[packageName]?.platforms ?? {};
    assert.ok(android, `${packageName} does not autolink on Android`);
    assert.ok(ios, `${packageName} does not autolink on iOS`);
  }
  return packageNames.length;
};
