import fs from 'fs';
import path from 'path';

/**
 * @typedef {object} TrackPoint A raw fix with the true distance so far.
 * @property {number} timestamp Milliseconds from the start of the track.
 * @property {number} latitude
 * @property {number} longitude
 * @property {number} accuracy Meters.
 * @property {number} speed Meters per second.
 * @property {number} trueMeters NaN if the track has no ground truth.
 */

const HEADER = 't_ms,lat,lon,accuracy_m,speed_mps,truth_m';

const readTrack = filePath => {
  const text = fs.readFileSync(filePath, 'utf8');
  const [header, ...rows] = text.trim().split(/\r?\n/);
  if (header !== HEADER || rows.length === 0) {
    throw new Error(`${filePath}: expected the header ${HEADER} and rows`);
  }
  return rows.map((row, index) => {
    const [timestamp, latitude, longitude, accuracy, speed, trueMeters] = row
      .split(',')
      .map(parseFloat);
    if (![timestamp, latitude, longitude].every(Number.isFinite)) {
      throw new Error(
        `${filePath}:${index + 2}: t_ms, lat and lon must be numbers`,
      );
    }
    return {timestamp, latitude, longitude, accuracy, speed, trueMeters};
  });
};

/**
 * Reads the CSV files of `directory`, grouped by the file name up to its last
 * hyphen: drive-a.csv and drive-b.csv form the group "drive".
 *
 * @returns {Map<string, TrackPoint[][]>}
 */
export const readTrackGroups = directory => {
  const fileNames = fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.csv'))
    .sort();
  if (fileNames.length === 0) {
    throw new Error(`${directory}: no .csv files`);
  }
  const groups = new Map();
  for (const fileName of fileNames) {
    const groupName = fileName.replace(/(-[^-]*)?\.csv$/, '');
    const track = readTrack(path.join(directory, fileName));
    groups.set(groupName, [...(groups.get(groupName) ?? []), track]);
  }
  return groups;
};
