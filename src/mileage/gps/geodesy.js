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
