import {createLine, sortLines} from '../../src/sheets/lines';
import {createSheet} from '../../src/sheets/sheets';
import {DEFAULT_SETTINGS} from '../../src/storage/schemas';
import {STAND_IN_SENSOR} from '../standIns/bluetooth';

/** 09:00 local time on the event day. */
export const KEY_AT = new Date(2027, 4, 2, 9, 0).getTime();

export const getTimeAfterKey = seconds => KEY_AT + Math.round(seconds * 1000);

export const SENSOR_SETTINGS = {
  source: 'sensor',
  sensorId: STAND_IN_SENSOR.id,
  sensorName: STAND_IN_SENSOR.name,
};

export const buildSpeed = (atMileage, avgMph, fields) =>
  createLine({type: 'speed', atMileage, avgMph, ...fields});

export const buildReset = (atMileage, resumeMileage, fields) =>
  createLine({type: 'reset', atMileage, resumeMileage, ...fields});

export const buildFreeTime = (atMileage, durationSec, fields) =>
  createLine({type: 'free', atMileage, durationSec, ...fields});

export const buildLoopEnd = (atMileage, fields) =>
  createLine({type: 'newLoop', atMileage, ...fields});

export const buildSheet = (lines = [buildSpeed(0, 24)], fields = {}) =>
  createSheet(KEY_AT, {name: 'Pine Hill', lines: sortLines(lines), ...fields});

/** A valid sheet that alternates speed changes, 3.6 miles apart, and resets. */
export const buildLongSheet = (lineCount, fields) => {
  const speeds = [24, 18, 12];
  const lines = Array.from({length: lineCount}, (_, index) => {
    const tenths = index * 18;
    return index % 2 === 0
      ? buildSpeed(tenths / 10, speeds[(index / 2) % speeds.length])
      : buildReset(tenths / 10, (tenths + 4) / 10);
  });
  return buildSheet(lines, fields);
};

/** Encodes values by storage key. `settings` may be partial. */
export const buildStoredItems = ({settings, ...values}) =>
  Object.fromEntries(
    Object.entries({
      ...values,
      ...(settings && {settings: {...DEFAULT_SETTINGS, ...settings}}),
    }).map(([key, data]) => [key, JSON.stringify({version: 1, data})]),
  );
