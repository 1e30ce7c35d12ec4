import {readFileSync} from 'node:fs';
import * as v from 'valibot';
import {RANGES} from '../../src/constants/limits';
import {translateError} from '../../src/i18n';
import {createLine} from '../../src/sheets/lines';
import {createSheet} from '../../src/sheets/sheets';
import {validateLines} from '../../src/sheets/validation';
import {
  DEFAULT_SETTINGS,
  SettingsSchema,
  SheetSchema,
} from '../../src/storage/schemas';
import {STAND_IN_SENSOR} from '../../test/standIns/bluetooth';
import {InvalidRideError} from './invalidRideError';
import {COMMAND_NAMES, READOUT_FIELDS} from './playRide';

const STEP_KINDS = ['do', 'setMileage', 'fix', 'packet', 'read'];

const StepSchema = v.pipe(
  v.object({
    t: v.number(),
    do: v.optional(v.picklist(COMMAND_NAMES)),
    setMileage: v.optional(
      v.pipe(v.number(), v.minValue(0), v.maxValue(RANGES.mileage.max)),
    ),
    loop: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
    fix: v.optional(
      v.strictTuple([v.number(), v.number(), v.number(), v.number()]),
    ),
    packet: v.optional(
      v.pipe(
        v.string(),
        v.regex(/^([\da-f]{2})*$/i, 'Expected pairs of hexadecimal digits'),
      ),
    ),
    read: v.optional(
      v.record(
        v.picklist(['ride', 't', ...READOUT_FIELDS, 'beeps']),
        v.unknown(),
      ),
    ),
  }),
  v.check(
    step => STEP_KINDS.filter(kind => kind in step).length === 1,
    `Expected exactly one of ${STEP_KINDS.join(', ')}`,
  ),
);

const RideSchema = v.object({
  name: v.optional(v.string(), 'unnamed ride'),
  date: v.pipe(v.string(), v.isoDate()),
  sheet: v.looseObject({
    keyTime: SheetSchema.entries.keyTime,
    lines: v.array(v.looseObject({})),
  }),
  settings: v.optional(v.partial(v.strictObject(SettingsSchema.entries)), {}),
  steps: v.pipe(
    v.array(StepSchema),
    v.checkItems(
      (step, index, steps) => index === 0 || step.t >= steps[index - 1].t,
      't is less than in the previous step',
    ),
  ),
});

const parseOrThrow = (schema, input, location) => {
  const result = v.safeParse(schema, input, {abortEarly: true});
  if (!result.success) {
    const [issue] = result.issues;
    throw new InvalidRideError(
      [location, v.getDotPath(issue), issue.message].filter(Boolean).join(': '),
    );
  }
  return result.output;
};

const parseSheet = (ride, keyAt, location) => {
  const fields = {
    name: ride.name,
    ...ride.sheet,
    lines: ride.sheet.lines.map(createLine),
  };
  const sheet = parseOrThrow(SheetSchema, createSheet(keyAt, fields), location);
  const {lineErrors, listError} = validateLines(sheet.lines);
  const lineIndex = sheet.lines.findIndex(line => lineErrors.has(line.id));
  if (lineIndex >= 0) {
    const message = translateError(lineErrors.get(sheet.lines[lineIndex].id));
    throw new InvalidRideError(`${location}: lines.${lineIndex}: ${message}`);
  }
  if (listError) {
    throw new InvalidRideError(`${location}: ${translateError(listError)}`);
  }
  return sheet;
};

/** Validates one ride and fills in its defaults. `location` prefixes errors. */
const parseRide = (input, location) => {
  const ride = parseOrThrow(RideSchema, input, location);
  const keyAt = new Date(`${ride.date}T${ride.sheet.keyTime}`).getTime();
  return {
    name: ride.name,
    location,
    keyAt,
    sheet: parseSheet(ride, keyAt, `${location}: sheet`),
    settings: {
      ...DEFAULT_SETTINGS,
      ...ride.settings,
      sensorId: STAND_IN_SENSOR.id,
    },
    steps: ride.steps,
  };
};

const readJson = filePath => {
  try {
    return JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  } catch (error) {
    throw new InvalidRideError(`${filePath}: ${error.message}`);
  }
};

export const readRideFile = filePath =>
  [readJson(filePath)]
    .flat()
    .map((ride, index) => parseRide(ride, `${filePath}: ride ${index}`));
