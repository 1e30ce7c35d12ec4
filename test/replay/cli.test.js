import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'onminute-replay-'));

afterAll(() => rmSync(directory, {recursive: true}));

const buildRide = (read, fields) => ({
  name: 'early by ten seconds',
  date: '2027-05-02',
  sheet: {keyTime: '09:00', lines: [{type: 'speed', atMileage: 0, avgMph: 24}]},
  steps: [
    {t: -60, do: 'ride'},
    {t: 290, setMileage: 2},
    {t: 290, read},
  ],
  ...fields,
});

const replayText = text => {
  const filePath = path.join(directory, 'ride.json');
  writeFileSync(filePath, text);
  return spawnSync(
    process.execPath,
    ['-r', '@babel/register', 'dev/replay/cli.js', filePath],
    {encoding: 'utf8'},
  );
};

const replayRides = rides => replayText(JSON.stringify(rides));

test('a matching ride prints one JSON line for its read', () => {
  const {status, stdout, stderr} = replayRides(
    buildRide({seconds: 10, dueSec: [299, 301]}),
  );
  expect({status, stderr}).toEqual({status: 0, stderr: ''});
  expect(JSON.parse(stdout)).toMatchObject({
    ride: 'early by ten seconds',
    t: 290,
    status: 'early',
  });
});

test('a mismatch exits with 1 after all rides have run', () => {
  const {status, stdout, stderr} = replayRides([
    buildRide({seconds: 9}),
    buildRide({}),
  ]);
  expect(status).toBe(1);
  expect(stderr).toContain('seconds is 10, expected 9');
  expect(stdout.trim().split('\n')).toHaveLength(2);
});

test('malformed JSON exits with 2 and names the file', () => {
  expect(replayText('{')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('ride.json'),
  });
});

test.each([
  [
    'lines.0: The first speed must start at 0.00',
    {
      sheet: {
        keyTime: '09:00',
        lines: [{type: 'speed', atMileage: 1, avgMph: 24}],
      },
    },
  ],
  [
    'lines.0.avgMph',
    {
      sheet: {
        keyTime: '09:00',
        lines: [{type: 'speed', atMileage: 0, avgMph: 61}],
      },
    },
  ],
  [
    't is less than in the previous step',
    {
      steps: [
        {t: 1, do: 'ride'},
        {t: 0, read: {}},
      ],
    },
  ],
  ['no ride is active', {steps: [{t: 0, read: {}}]}],
])('an invalid ride exits with 2 and "%s"', (message, fields) => {
  expect(replayRides(buildRide({}, fields))).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});
