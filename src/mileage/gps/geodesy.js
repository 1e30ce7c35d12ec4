const WGS84_SEMI_MAJOR_AXIS_METERS = 6378137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Length of one degree on the WGS 84 ellipsoid at `latitude`, in meters. */
export const getMetersPerDegree = latitude => {
  const cosine = Math.cos(latitude * RADIANS_PER_DEGREE);
  const divisor = 1 - WGS84_ECCENTRICITY_SQUARED * (1 - cosine * cosine);
  const primeVerticalArc =
    (WGS84_SEMI_MAJOR_AXIS_METERS * RADIANS_PER_DEGREE) / Math.sqrt(divisor);
  return {
    east: primeVerticalArc * cosine,
    north: (primeVerticalArc * (1 - WGS84_ECCENTRICITY_SQUARED)) / divisor,
  };
};

/**
 * Displacement between two `{latitude, longitude}` positions, in meters on the
 * plane tangent at their mean latitude. Valid over the distances of a ride.
 */
export const getDisplacement = (from, to) => {
  const scale = getMetersPerDegree((from.latitude + to.latitude) / 2);
  const degreesEast = to.longitude - from.longitude;
  const east = (degreesEast - 360 * Math.round(degreesEast / 360)) * scale.east;
  const north = (to.latitude - from.latitude) * scale.north;
  return {east, north, meters: Math.sqrt(east * east + north * north)};
};

/**
 * Signed angle between two displacements, in radians. It is 0 if `first` is
 * null or either has no length.
 */
export const getTurnAngle = (first, second) =>
  first?.meters > 0 && second.meters > 0
    ? Math.atan2(
        first.east * second.north - first.north * second.east,
        first.east * second.east + first.north * second.north,
      )
    : 0;

/** Ratio of arc to chord for a circular arc that turns by `angle` radians. */
export const getArcRatio = angle =>
  angle === 0 ? 1 : angle / 2 / Math.sin(angle / 2);
