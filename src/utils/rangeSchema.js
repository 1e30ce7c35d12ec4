import * as v from 'valibot';

export const createRangeSchema = ({min, max}) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
