import {
  getArcRatio,
  getDisplacement,
  getMetersPerDegree,
} from '../../../src/mileage/gps/geodesy';

test.each([
  [0, 110574, 111319],
  [45, 111132, 78847],
  [-60, 111412, 55800],
])('a degree at latitude %d has its WGS 84 length', (latitude, north, east) => {
  expect(getMetersPerDegree(latitude)).toEqual({
    north: expect.closeTo(north, 0),
    east: expect.closeTo(east, 0),
  });
});

test('a displacement across the antimeridian takes the short way', () => {
  const from = {latitude: 0, longitude: 179.9999};
  const to = {latitude: 0, longitude: -179.9999};
  expect(getDisplacement(from, to).east).toBeCloseTo(22.26, 2);
});

test('a semicircle is pi / 2 times its chord', () => {
  expect(getArcRatio(Math.PI)).toBeCloseTo(Math.PI / 2, 10);
});
