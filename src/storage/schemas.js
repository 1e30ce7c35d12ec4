import * as v from 'valibot';
import {RANGES} from '../constants/limits';
import {createRangeSchema} from '../utils/rangeSchema';

const IdSchema = v.pipe(v.string(), v.nonEmpty());
const LoopSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const MileageSchema = createRangeSchema(RANGES.mileage);
const OdometerSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const DurationSchema = createRangeSchema(RANGES.durationSec);

const createLineSchema = (type, entries) =>
  v.object({
    id: IdSchema,
    type: v.literal(type),
    loop: LoopSchema,
    atMileage: MileageSchema,
    avgMph: v.null(),
    durationSec: v.null(),
    resumeMileage: v.null(),
    autoDuration: v.literal(false),
    ...entries,
  });

const LineSchema = v.variant('type', [
  createLineSchema('speed', {avgMph: createRangeSchema(RANGES.avgMph)}),
  v.pipe(
    createLineSchema('reset', {
      resumeMileage: MileageSchema,
      durationSec: v.nullable(DurationSchema),
      autoDuration: v.boolean(),
    }),
    v.check(
      line => line.autoDuration || line.durationSec !== null,
      'durationSec is required when autoDuration is false',
    ),
  ),
  createLineSchema('free', {durationSec: DurationSchema}),
  createLineSchema('newLoop'),
]);

export const SheetSchema = v.object({
  id: IdSchema,
  name: v.string(),
  eventDate: v.pipe(v.string(), v.isoDate()),
  keyTime: v.pipe(v.string(), v.isoTime()),
  wholeMinuteChecks: v.boolean(),
  lines: v.array(LineSchema),
  createdAt: v.number(),
  updatedAt: v.number(),
});

export const DEFAULT_SETTINGS = {
  source: 'gps',
  sensorId: null,
  sensorName: null,
  wheelCircMm: 2100,
  calibrationPct: 0,
  beepOnTime: true,
  beepEarly: true,
  beepVolume: 1,
  clockOffsetSec: 0,
};

export const SettingsSchema = v.object({
  source: v.picklist(['gps', 'sensor']),
  sensorId: v.nullable(IdSchema),
  sensorName: v.nullable(v.string()),
  wheelCircMm: createRangeSchema(RANGES.wheelCircMm),
  calibrationPct: createRangeSchema(RANGES.calibrationPct),
  beepOnTime: v.boolean(),
  beepEarly: v.boolean(),
  beepVolume: createRangeSchema(RANGES.beepVolume),
  clockOffsetSec: createRangeSchema(RANGES.clockOffsetSec),
});

export const SessionSchema = v.object({
  id: IdSchema,
  sheetId: IdSchema,
  startedAt: v.number(),
  keyAt: v.number(),
  loop: LoopSchema,
  mileage: OdometerSchema,
  lastCheckLoop: v.nullable(LoopSchema),
  lastCheckMileage: v.nullable(OdometerSchema),
  manualAdjustTotal: v.number(),
  appliedLineIds: v.array(IdSchema),
  outageCorrection: v.nullable(
    v.object({at: v.number(), addedMiles: v.number(), isExact: v.boolean()}),
  ),
  // Each mileage source validates its own checkpoint.
  sourceCheckpoint: v.unknown(),
});

export const CheckSchema = v.object({
  id: IdSchema,
  sessionId: IdSchema,
  loop: LoopSchema,
  mileage: OdometerSchema,
  at: v.number(),
});
