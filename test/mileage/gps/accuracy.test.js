import fs from 'fs';
import os from 'os';
import path from 'path';
import {RULES} from '../../../dev/accuracy/rules';
import {SCENARIOS, simulateRide} from '../../../dev/accuracy/scenarios';
import {
  getMileErrors,
  getQuantile,
  scoreRule,
} from '../../../dev/accuracy/scoring';
import {readTrackGroups} from '../../../dev/accuracy/trackFiles';

describe.each(['woods', 'varied-pace', 'harsh'])('simulated %s', name => {
  let score;
  let peerScores;

  beforeAll(async () => {
    const tracks = [1, 2, 3, 4, 5, 6].map(seed =>
      simulateRide(SCENARIOS[name], seed),
    );
    score = await scoreRule(RULES.OnMinute, tracks);
    peerScores = [
      await scoreRule(RULES.OpenTracks, tracks),
      await scoreRule(RULES.tripmaster, tracks),
    ];
  });

  const getBestPeerFigure = key =>
    Math.min(...peerScores.map(peerScore => peerScore[key]));

  test('the median error is at most half that of the better peer', () => {
    expect(score.medianPercent).toBeLessThanOrEqual(
      getBestPeerFigure('medianPercent') / 2,
    );
  });

  test('the 95th percentile is no worse than that of the better peer', () => {
    expect(score.p95Percent).toBeLessThanOrEqual(
      getBestPeerFigure('p95Percent'),
    );
  });
});

describe('the benchmark', () => {
  test('a seed determines its simulated ride', () => {
    const getLastPoint = seed => simulateRide(SCENARIOS.woods, seed).at(-1);
    expect(getLastPoint(1)).toEqual(getLastPoint(1));
    expect(getLastPoint(1)).not.toEqual(getLastPoint(2));
  });

  test('a track is split at the first accurate fix after each mile', () => {
    const track = [
      {trueMeters: 0, accuracy: 5},
      {trueMeters: 1700, accuracy: 30},
      {trueMeters: 2000, accuracy: 5},
      {trueMeters: 3000, accuracy: 5},
      {trueMeters: 4000, accuracy: 5},
    ];
    expect(getMileErrors(track, [0, 0, 2020, 3000, 3960])).toEqual([1, 3]);
  });

  test('a quantile interpolates between ranks', () => {
    expect(getQuantile([30, 4, 10, 20], 0.5)).toBe(15);
  });
});

describe('track files', () => {
  const HEADER = 't_ms,lat,lon,accuracy_m,speed_mps,truth_m\n';
  let directory;

  const writeFile = (name, text) =>
    fs.writeFileSync(path.join(directory, name), text);

  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tracks-'));
  });
  afterEach(() => fs.rmSync(directory, {recursive: true}));

  test('are grouped by the name before the last hyphen', () => {
    writeFile('sim-woods-1.csv', `${HEADER}0,40,-75,5,1.5,0`);
    writeFile('sim-woods-2.csv', `${HEADER}0,41,-75,5,1.5,0`);
    expect(readTrackGroups(directory).get('sim-woods')).toMatchObject([
      [{latitude: 40}],
      [{latitude: 41}],
    ]);
  });

  test('an invalid row is reported with its line number', () => {
    writeFile('bike-a.csv', `${HEADER}0,north,-75,5,1.5,`);
    expect(() => readTrackGroups(directory)).toThrow('bike-a.csv:2');
  });
});
