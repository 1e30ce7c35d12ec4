import {
  buildLongSheet,
  buildReset,
  buildSheet,
  buildSpeed,
} from '../support/builders';
import {PHONES} from './appDriver';
import {expectHidden, expectVisible, setUpBrowser} from './setUpBrowser';

const {launchApp} = setUpBrowser();

// The number pad of the smallest iPhone, with its toolbar.
const KEYBOARD_HEIGHT = 260;

const openLineEditor = async (type, {sheet = buildSheet(), phone} = {}) => {
  const app = await launchApp({stored: {sheets: [sheet]}, phone});
  await app.tap(/^Open Pine Hill/);
  await app.tap('Add line');
  if (type !== 'Speed') {
    await app.tap(type, 'radio');
  }
  return app;
};

const readDuration = app =>
  Promise.all(
    ['Minutes', 'Seconds'].map(name => app.getField(name).inputValue()),
  );

test('numbers are read as people type them', async () => {
  const app = await openLineEditor('Reset');
  await app.page.keyboard.type(' ,5\n012.40 \n');
  expect(await app.readText('last-added')).toMatch(/0\.50Resetto 12\.40/);
});

test.each([
  ['Speed', '1e3\n24', 'Use only digits and one decimal point.'],
  ['Speed', '12.345\n24', 'Use at most 2 decimal places.'],
  ['Speed', '-1\n24', 'This can’t be negative.'],
  ['Speed', '1000\n24', 'Must be from 0 to 999.99.'],
  ['Speed', '5\n61', 'Must be from 1 to 60.'],
  ['Speed', '0\n18', 'Another line of this type is at 0.00.'],
  ['Reset', '10\n0', 'To go back to 0.00, choose Reset to 0.'],
])('%s %j shows "%s" and keeps the text', async (type, keys, message) => {
  const app = await openLineEditor(type);
  await app.page.keyboard.type(keys);
  await app.tap('Save');
  await expectVisible(app.getText(message));
  expect(await app.page.getByRole('textbox').first().inputValue()).toBe(
    keys.split('\n')[0],
  );
});

test('line 501 is refused', async () => {
  const app = await openLineEditor('Speed', {sheet: buildLongSheet(500)});
  await app.page.keyboard.type('950\n24\n');
  await expectVisible(app.getText('A sheet holds at most 500 lines.'));
});

test('a typed duration replaces the automatic one until one tap restores it', async () => {
  const app = await openLineEditor('Reset');
  await app.page.keyboard.type('10\n12.1');
  expect(await readDuration(app)).toEqual(['5', '15']);
  await app.getField('Minutes').fill('7');
  expect(await readDuration(app)).toEqual(['7', '']);
  await app.tap('Use the automatic time');
  expect(await readDuration(app)).toEqual(['5', '15']);
});

describe('an existing line', () => {
  const openLine = async name => {
    const app = await launchApp({
      stored: {sheets: [buildSheet([buildSpeed(0, 24), buildReset(10, 12)])]},
    });
    await app.tap(/^Open Pine Hill/);
    await app.tap(name);
    return app;
  };

  test('with a new speed changes the automatic durations', async () => {
    const app = await openLine(/^0\.00 Speed/);
    await app.getField('Average speed').fill('30');
    await app.tap('Save');
    await expectVisible(app.getButton('10.00 Reset to 12.00 · 4:00 09:20:00'));
  });

  test('can be deleted, with Undo', async () => {
    const app = await openLine(/^10\.00 Reset/);
    await app.tap('Delete line');
    await expectVisible(app.getButton(/^Reset at 10\.00 deleted/));
    await expectHidden(app.getButton(/^10\.00 Reset/));
  });
});

test('leaving with typed text asks first', async () => {
  const app = await openLineEditor('Speed');
  await app.page.keyboard.type('12');
  await app.tap('Back');
  await expectVisible(app.getText('Discard your changes?'));
});

test.each([
  ['Speed', 'Average speed'],
  ['Reset', 'Resume mileage'],
  ['Free Time', 'Seconds'],
])(
  'the fields of %s fit above the keyboard of a small phone',
  async (type, lastField) => {
    const phone = {
      ...PHONES.small,
      height: PHONES.small.height - KEYBOARD_HEIGHT,
      insets: {top: 20},
    };
    const app = await openLineEditor(type, {phone});
    const field = await app.getField(lastField).boundingBox();
    const button = await app.getButton('Save and add another').boundingBox();
    expect(field.y + field.height).toBeLessThan(button.y);
    expect(button.y + button.height).toBeLessThan(phone.height);
  },
);
