import {listMismatches} from './compareReadout';
import {InvalidRideError} from './invalidRideError';
import {playRide} from './playRide';
import {readRideFile} from './rideFile';

const EXIT_MISMATCH = 1;
const EXIT_INVALID_INPUT = 2;

const reportRead = (actual, expected) => {
  console.log(JSON.stringify(actual));
  for (const mismatch of listMismatches(actual, expected)) {
    console.error(mismatch);
    process.exitCode = EXIT_MISMATCH;
  }
};

const replayFiles = async filePaths => {
  if (filePaths.length === 0) {
    throw new InvalidRideError('Usage: npm run -s replay -- FILE...');
  }
  for (const ride of filePaths.flatMap(readRideFile)) {
    await playRide(ride, reportRead);
  }
};

replayFiles(process.argv.slice(2)).catch(error => {
  if (!(error instanceof InvalidRideError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = EXIT_INVALID_INPUT;
});
