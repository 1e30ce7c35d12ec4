import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {checkAutolinking} from './checkAutolinking';
import {checkReleaseBundle} from './checkReleaseBundle';

const libraryCount = checkAutolinking();
console.log(`${libraryCount} native libraries autolink on both platforms`);

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'onminute-'));
try {
  for (const platform of ['android', 'ios']) {
    const sizeMb = checkReleaseBundle(platform, outputDirectory) / 1e6;
    console.log(
      `${platform}: ${sizeMb.toFixed(
        1,
      )} MB of bytecode, none from dev/ or test/`,
    );
  }
} finally {
  fs.rmSync(outputDirectory, {recursive: true});
}
