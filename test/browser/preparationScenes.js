import {
  SENSOR_SETTINGS,
  buildFreeTime,
  buildLongSheet,
  buildLoopEnd,
  buildReset,
  buildSheet,
  buildSpeed,
} from '../support/builders';

const sheets = [
  buildSheet(
    [
      buildSpeed(0, 24),
      buildReset(10, 12),
      buildSpeed(16.4, 18),
      buildFreeTime(24.5, 600),
      buildLoopEnd(24.5),
      buildSpeed(0, 30, {loop: 1}),
      buildSpeed(4.6, 24, {loop: 1}),
      buildReset(150.25, 199.99, {loop: 1}),
    ],
    {name: 'Cedar Swamp Enduro', keyTime: '09:24'},
  ),
  buildLongSheet(27, {
    name: 'Iron Ridge 100',
    eventDate: '2027-06-13',
    keyTime: '08:37',
  }),
  buildLongSheet(3, {
    name: 'Practice loop',
    eventDate: '2027-04-18',
    keyTime: '17:30',
  }),
];

const longNameSheet = buildLongSheet(500, {
  name: 'Wawayanda Mountain Motorcycle Club 75th Anniversary National',
});

const openSheet = app =>
  app.page
    .getByRole('button', {name: /^Open /})
    .first()
    .tap();

const openLineEditor = async (app, type) => {
  await openSheet(app);
  await app.tap('Add line');
  await app.tap(type, 'radio');
};

const openSettings = app => app.tap('Settings', 'tab');

const openPairing = async app => {
  await openSettings(app);
  await app.tap('Wheel sensor');
};

const createScene = (stored, prepare = () => {}, controls = {}) => ({
  options: {stored, controls},
  prepare,
});

/** States of the other screens, as `{options, prepare}` for openApp. */
export const PREPARATION_SCENES = {
  emptyList: createScene({}),
  sheetList: createScene({sheets}),
  damagedStorage: createScene({sheets: [longNameSheet, {}], session: {}}),
  sheetMenu: createScene({sheets: [longNameSheet]}, app =>
    app.tap(/^More for/),
  ),
  deleteSheet: createScene({sheets: [longNameSheet]}, async app => {
    await app.tap(/^More for/);
    await app.tap('Delete');
  }),
  newSheet: createScene({}, async app => {
    await app.tap('Add route sheet');
    await app.tap('Save sheet');
  }),
  sheetEditor: createScene({sheets}, openSheet),
  longName: createScene({sheets: [longNameSheet]}, openSheet),
  sheetLines: createScene({sheets}, async app => {
    await openSheet(app);
    await app.getText('10.00').evaluate(element => element.scrollIntoView());
    await app.getText('150.25').scrollIntoViewIfNeeded();
  }),
  lineEditor: createScene({sheets}, async app => {
    await openLineEditor(app, 'Reset');
    await app.page.keyboard.type('7.65\n9.3\n17.1\n18.8');
  }),
  lineErrors: createScene({sheets}, async app => {
    await openLineEditor(app, 'Free Time');
    await app.page.keyboard.type('12.345\n\n75\n');
  }),
  loopEnd: createScene({sheets}, async app => {
    await openLineEditor(app, 'Reset to 0');
    await app.page.keyboard.type('30');
  }),
  settings: createScene({settings: SENSOR_SETTINGS}, openSettings),
  settingsErrors: createScene({settings: {source: 'sensor'}}, async app => {
    await openSettings(app);
    await app.getField('Calibration').fill('15');
  }),
  beepSettings: createScene({}, async app => {
    await openSettings(app);
    await app.getText(/^OnMinute \d/).scrollIntoViewIfNeeded();
  }),
  scanning: createScene({}, openPairing, {hasSensor: false}),
  nothingFound: createScene(
    {},
    async app => {
      await openPairing(app);
      await app.advanceSeconds(11);
    },
    {hasSensor: false},
  ),
  sensorsFound: createScene({}, openPairing),
  pairingBluetoothOff: createScene({}, openPairing, {bluetoothState: 'off'}),
  connecting: createScene({settings: SENSOR_SETTINGS}, openPairing, {
    hasSensor: false,
  }),
  paired: createScene(
    {settings: {...SENSOR_SETTINGS, source: 'gps'}},
    async app => {
      await openPairing(app);
      await app.advanceSeconds(9);
    },
    {speedMph: 12},
  ),
};
