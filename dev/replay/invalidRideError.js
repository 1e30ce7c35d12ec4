/** A ride file that cannot be played. The message names the location and cause. */
export class InvalidRideError extends Error {}
