import {
  expectWithinPercent,
  getHairpinPosition,
  getTimeAt,
  restartHarness,
  startHarness,
} from './harness';

let gps;
beforeEach(async () => {
  gps = await startHarness();
});

test('there is no checkpoint before the first fix', () => {
  expect(gps.source.getCheckpoint()).toBeNull();
});

test('a checkpoint stays under 1 kB', () => {
  gps.emitFixes({from: 0, to: 3600}, getHairpinPosition);
  expect(JSON.stringify(gps.source.getCheckpoint()).length).toBeLessThan(1000);
});

test('later fixes do not change a checkpoint that awaits saving', () => {
  gps.emitFixes({from: 0, to: 10, rateHz: 5});
  const checkpoint = gps.source.getCheckpoint();
  const expectedJson = JSON.stringify(checkpoint);
  gps.emitFixes({from: 10.2, to: 20, rateHz: 5});
  expect(JSON.stringify(checkpoint)).toBe(expectedJson);
});

describe('after a restart', () => {
  test('the first fix reports an estimate since the checkpoint', async () => {
    gps.emitFixes({from: 0, to: 30});
    const restarted = await restartHarness(gps);
    restarted.emitFix(60);
    expect(restarted.samples).toMatchObject([
      {since: getTimeAt(30), isBaseline: false, isEstimated: true},
    ]);
    expect(restarted.getMeters()).toBeCloseTo(300, 1);
  });

  test('there is no signal until a fix arrives', async () => {
    gps.emitFix(0);
    const restarted = await restartHarness(gps);
    expect(restarted.source.getReading().hasSignal).toBe(false);
  });

  test('a partial step is not counted twice', async () => {
    gps.emitFixes({from: 0, to: 30.5, rateHz: 4});
    const restarted = await restartHarness(gps);
    restarted.emitFix(60);
    expect(gps.getMeters() + restarted.getMeters()).toBeCloseTo(600, 1);
  });

  test('the estimate uses the shape of the earlier trail', async () => {
    gps.emitFixes({from: 0, to: 100}, getHairpinPosition);
    const restarted = await restartHarness(gps);
    restarted.emitFix(130, getHairpinPosition(130));
    expectWithinPercent(restarted.getMeters(), 300, 3);
  });

  test('a second restart without a fix loses nothing', async () => {
    gps.emitFixes({from: 0, to: 30});
    const restarted = await restartHarness(await restartHarness(gps));
    restarted.emitFix(60);
    expect(restarted.getMeters()).toBeCloseTo(300, 1);
  });

  test.each([25, 30, 33])(
    'a cached fix from second %d loses nothing',
    async second => {
      gps.emitFixes({from: 0, to: 30});
      const restarted = await restartHarness(gps);
      restarted.emitFix(60, {north: 10 * second, timestamp: getTimeAt(second)});
      restarted.emitFixes({from: 61, to: 70});
      expect(restarted.getMeters()).toBeCloseTo(400, 0);
    },
  );
});

describe('a damaged checkpoint is ignored', () => {
  const replaceFixFields = fields => saved => ({
    ...saved,
    anchor: {...saved.anchor, fix: {...saved.anchor.fix, ...fields}},
  });

  test.each([
    ['text', () => 'checkpoint'],
    ['an array', () => []],
    ['the state of another source', () => ({revolutions: 766})],
    ['no profile', saved => ({...saved, profile: null})],
    [
      'no spans',
      saved => ({...saved, profile: {...saved.profile, straightness: []}}),
    ],
    ['a null latitude', replaceFixFields({latitude: null})],
    ['a longitude out of range', replaceFixFields({longitude: 500})],
    ['a time as text', replaceFixFields({receivedAt: '1'})],
  ])('%s', async (_, damageCheckpoint) => {
    gps.emitFixes({from: 0, to: 30});
    const checkpoint = damageCheckpoint(gps.source.getCheckpoint());
    const restarted = await startHarness({checkpoint});
    restarted.emitFixes({from: 60, to: 70});
    expect(restarted.getMeters()).toBeCloseTo(100, 1);
  });
});
