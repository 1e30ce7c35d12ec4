import * as v from 'valibot';
import {createRangeSchema} from '../../utils/rangeSchema';
import {MAX_ACCURACY_METERS, MAX_SPEED_MPS} from './gates';
import {SPAN_SECONDS} from './trailProfile';

// A speed derived from positions includes their error, so it can exceed the
// limit of a reported one.
const MAX_DERIVED_SPEED_MPS = 3 * MAX_SPEED_MPS;

const finiteSchema = v.pipe(v.number(), v.finite());
const nonNegativeSchema = createRangeSchema({
  min: 0,
  max: Number.MAX_SAFE_INTEGER,
});

const createMomentsSchema = (min, max) =>
  v.object({
    weight: nonNegativeSchema,
    mean: createRangeSchema({min, max}),
    variance: createRangeSchema({min: 0, max: (max - min) ** 2}),
  });

const checkpointSchema = v.object({
  anchor: v.object({
    fix: v.object({
      latitude: createRangeSchema({min: -90, max: 90}),
      longitude: createRangeSchema({min: -180, max: 180}),
      accuracy: createRangeSchema({min: 0, max: MAX_ACCURACY_METERS}),
      speed: v.nullable(createRangeSchema({min: 0, max: MAX_SPEED_MPS})),
      timestamp: finiteSchema,
      receivedAt: nonNegativeSchema,
      time: nonNegativeSchema,
    }),
    speed: createRangeSchema({min: 0, max: MAX_SPEED_MPS}),
    countedMeters: nonNegativeSchema,
  }),
  fixCount: nonNegativeSchema,
  profile: v.object({
    speed: createMomentsSchema(0, MAX_DERIVED_SPEED_MPS),
    acceleration: createMomentsSchema(
      -MAX_DERIVED_SPEED_MPS,
      MAX_DERIVED_SPEED_MPS,
    ),
    straightness: v.pipe(
      v.array(createMomentsSchema(0, 1)),
      v.length(SPAN_SECONDS.length),
    ),
  }),
});

/** Returns the state in `checkpoint`, or null if it is missing or damaged. */
export const parseCheckpoint = checkpoint => {
  const result = v.safeParse(checkpointSchema, checkpoint);
  return result.success ? result.output : null;
};
