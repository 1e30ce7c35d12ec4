const TICKS_PER_SECOND = 10;
const TURN_PROBABILITY = 0.7;
const TURN_RADIUS_METERS = [5, 30];
const TURN_RADIANS = [0.4, 2.2];
const STRAIGHT_METERS = [10, 50];
const TOP_SPEED_MPS = 12;
const LATERAL_ACCELERATION = 3;
const ACCELERATION = 2.5;
const DECELERATION = 4;
const MEAN_SECONDS_BETWEEN_STOPS = 300;
const STOP_SECONDS = [5, 90];
const MEAN_SECONDS_BETWEEN_PACE_CHANGES = 120;

const drawSection = random => {
  if (!random.drawBoolean(TURN_PROBABILITY)) {
    const meters = random.drawUniform(...STRAIGHT_METERS);
    return {meters, curvature: 0, speedLimit: TOP_SPEED_MPS};
  }
  const radius = random.drawUniform(...TURN_RADIUS_METERS);
  return {
    meters: radius * random.drawUniform(...TURN_RADIANS),
    curvature: (random.drawBoolean(0.5) ? 1 : -1) / radius,
    speedLimit: Math.sqrt(LATERAL_ACCELERATION * radius),
  };
};

/**
 * Simulates a ride of `lengthMeters` on single-track, with stops. `paceRange`
 * bounds a factor on the speed limits that is redrawn about every two minutes.
 *
 * @returns {{east: number, north: number, speed: number, meters: number}[]}
 *   The true state at each second.
 */
export const simulateTrail = ({random, lengthMeters, paceRange}) => {
  const state = {east: 0, north: 0, speed: 0, meters: 0};
  const states = [{...state}];
  let heading = random.drawUniform(0, 2 * Math.PI);
  let pace = random.drawUniform(...paceRange);
  let section = null;
  let sectionEndMeters = 0;
  let stopEndSecond = 0;

  const advanceTick = isStopping => {
    if (state.meters >= sectionEndMeters) {
      section = drawSection(random);
      sectionEndMeters = state.meters + section.meters;
    }
    const targetSpeed = isStopping ? 0 : section.speedLimit * pace;
    state.speed = Math.min(
      Math.max(targetSpeed, state.speed - DECELERATION / TICKS_PER_SECOND),
      state.speed + ACCELERATION / TICKS_PER_SECOND,
    );
    const meters = state.speed / TICKS_PER_SECOND;
    heading += section.curvature * meters;
    state.east += meters * Math.sin(heading);
    state.north += meters * Math.cos(heading);
    state.meters += meters;
  };

  for (let second = 0; state.meters < lengthMeters; second++) {
    if (random.drawBoolean(1 / MEAN_SECONDS_BETWEEN_STOPS)) {
      stopEndSecond = second + random.drawUniform(...STOP_SECONDS);
    }
    if (random.drawBoolean(1 / MEAN_SECONDS_BETWEEN_PACE_CHANGES)) {
      pace = random.drawUniform(...paceRange);
    }
    for (let tick = 0; tick < TICKS_PER_SECOND; tick++) {
      advanceTick(second < stopEndSecond);
    }
    states.push({...state});
  }
  return states;
};
