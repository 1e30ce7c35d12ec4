import path from 'node:path';
import {findToolingSources} from '../../dev/native/checkReleaseBundle';
import {ROOT_DIRECTORY} from '../../dev/native/projectPaths';

const resolvePaths = (...relativePaths) =>
  relativePaths.map(relativePath => path.join(ROOT_DIRECTORY, relativePath));

test('files in dev/ and test/ are tooling', () => {
  const sourcePaths = resolvePaths(
    'dev/chromium.js',
    'test/standIns/location.js',
  );
  expect(findToolingSources(sourcePaths)).toEqual(sourcePaths);
});

test('similar directory names elsewhere are not tooling', () => {
  const sourcePaths = resolvePaths(
    'src/devices/clock.js',
    'node_modules/library/dev/index.js',
  );
  expect(findToolingSources(sourcePaths)).toEqual([]);
});
