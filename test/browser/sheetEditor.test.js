import {
  buildFreeTime,
  buildLongSheet,
  buildLoopEnd,
  buildReset,
  buildSheet,
  buildSpeed,
} from '../support/builders';
import {enterLines} from './enterLines';
import {expectHidden, expectVisible, setUpBrowser} from './setUpBrowser';

const {launchApp} = setUpBrowser();

const LINES = [buildSpeed(0, 24), buildReset(10, 12), buildSpeed(16.4, 18)];

const openEditor = async (lines = LINES) => {
  const app = await launchApp({stored: {sheets: [buildSheet(lines)]}});
  await app.tap(/^Open Pine Hill/);
  // Rows mount again, with their swipe handlers, after the first frame.
  await expectVisible(app.page.locator('[style*=pan-y]').first());
  return app;
};

const swipeRowAway = async (app, name) => {
  await app.swipe(app.getButton(name), -240);
  await expectHidden(app.getButton(name));
};

const saveSheet = async app => {
  await app.tap('Save sheet');
  await expectHidden(app.getButton('Save sheet'));
  return (await app.readStored('sheets'))[0];
};

const pickValue = async (app, label, value) => {
  await app.tap(new RegExp(`^${label}`));
  await app.page.getByLabel(label, {exact: true}).fill(value);
  await app.tap('Done');
};

test('a 30-line sheet with a second loop takes at most three taps a line', async () => {
  const lines = [
    ...buildLongSheet(15).lines,
    buildFreeTime(30, 900),
    buildLoopEnd(30),
    ...buildLongSheet(13).lines.map(line => ({...line, loop: 1})),
  ];
  const app = await launchApp();
  await app.tap('Add your first sheet');
  const tapCounts = await enterLines(app, lines);

  expect(Math.max(...tapCounts)).toBeLessThanOrEqual(3);
  expect((await saveSheet(app)).lines).toEqual(
    lines.map(line => ({...line, id: expect.any(String)})),
  );
});

test('each row shows its values and its due time from the key time', async () => {
  const app = await openEditor();
  await pickValue(app, 'Your key time', '09:24');
  expect(await app.readLineRows()).toEqual([
    '0.00 | Speed | 24 mph | 09:24:00',
    '10.00 | Reset | to 12.00 · 5:00 | 09:49:00',
    '16.40 | Speed | 18 mph | 10:05:00',
  ]);
});

test('the name and event date are saved', async () => {
  const app = await openEditor();
  await app.getField('Name').fill('  Sandy  Lane ');
  await pickValue(app, 'Event date', '2027-03-14');
  expect(await saveSheet(app)).toMatchObject({
    name: 'Sandy Lane',
    eventDate: '2027-03-14',
  });
});

test('an empty name blocks Save', async () => {
  const app = await openEditor();
  await app.getField('Name').fill('');
  await app.tap('Save sheet');
  await expectVisible(app.getText('Give the sheet a name.'));
  expect(await app.readStored('sheets')).toMatchObject([{name: 'Pine Hill'}]);
});

test('a new sheet takes the whole-minute choice of the last one saved', async () => {
  const app = await openEditor();
  await app.tap('Checks only on whole minutes', 'switch');
  await saveSheet(app);
  await app.tap('Add route sheet');
  await expectVisible(app.page.getByRole('switch', {checked: true}));
});

test('a likely typo is flagged and does not block Save', async () => {
  const app = await openEditor([buildSpeed(0, 24), buildSpeed(16.5, 18)]);
  await expectVisible(app.getButton(/^16\.50.*Likely typo/));
  expect((await saveSheet(app)).lines).toHaveLength(2);
});

test('Undo restores a row deleted by a swipe', async () => {
  const app = await openEditor();
  await swipeRowAway(app, /^10\.00 Reset/);
  await app.tap(/Undo$/);
  await expectVisible(app.getButton(/^10\.00 Reset/));
  expect((await saveSheet(app)).lines).toEqual(LINES);
});

test('deleting a Reset to 0 keeps the lines of the next loop', async () => {
  const app = await openEditor([
    buildSpeed(0, 24),
    buildLoopEnd(20),
    buildSpeed(2, 18, {loop: 1}),
  ]);
  await expectVisible(app.getText('Loop 2'));
  await swipeRowAway(app, /^20\.00 Reset to 0/);
  await expectVisible(app.getButton('22.00 Speed 18 mph 09:55:00'));
  await expectHidden(app.getText(/^Loop/));
});

test('Save points at the row at fault', async () => {
  const app = await openEditor();
  await swipeRowAway(app, /^0\.00 Speed/);
  await app.tap('Save sheet');
  await expectVisible(app.getText('Fix the line marked in red.'));
  await expectVisible(
    app.getButton(/^16\.40.*The first speed must start at 0\.00/),
  );
});

test.each([
  ['Keep editing', 'Save sheet'],
  ['Discard', /^Open Pine Hill,/],
])('leaving with changes asks first: %s', async (answer, expectedButton) => {
  const app = await openEditor();
  await app.getField('Name').fill('Changed');
  await app.tap('Back');
  await app.tap(answer);
  await expectHidden(app.getText('Discard your changes?'));
  await expectVisible(app.getButton(expectedButton));
});
