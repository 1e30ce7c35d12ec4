/** @typedef {{weight: number, mean: number, variance: number}} Moments */

/** @returns {Moments} */
export const createMoments = () => ({weight: 0, mean: 0, variance: 0});

/**
 * Adds `value` to `moments` in place. The moments are exact until their total
 * weight reaches `maxWeight`; after that, old values decay exponentially.
 */
export const updateMoments = (moments, value, weight, maxWeight) => {
  moments.weight = Math.min(moments.weight + weight, maxWeight);
  const gain = weight / moments.weight;
  const deviation = value - moments.mean;
  moments.mean += gain * deviation;
  moments.variance =
    (1 - gain) * (moments.variance + gain * deviation * deviation);
};

export const interpolate = (from, to, fraction) =>
  from + (to - from) * fraction;

export const getNormalDensity = (deviation, variance) =>
  Math.exp(-(deviation ** 2) / (2 * variance)) /
  Math.sqrt(2 * Math.PI * variance);
