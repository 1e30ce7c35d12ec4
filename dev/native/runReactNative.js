import {execFileSync} from 'node:child_process';
import {ROOT_DIRECTORY} from './projectPaths';

/** Runs the React Native CLI and returns its output. Throws if it fails. */
export const runReactNative = (...cliArguments) =>
  execFileSync(
    process.execPath,
    [require.resolve('react-native/cli.js'), ...cliArguments],
    {cwd: ROOT_DIRECTORY, encoding: 'utf8'},
  );
