import {buildLongSheet, buildSheet} from '../support/builders';
import {expectHidden, expectVisible, setUpBrowser} from './setUpBrowser';

const {launchApp} = setUpBrowser();

const selectFromMenu = async (label, sheets = [buildSheet()]) => {
  const app = await launchApp({stored: {sheets}});
  await app.getButton('More for Pine Hill').first().tap();
  await app.tap(label);
  return app;
};

test('upcoming events come first, with date and line count', async () => {
  const sheets = [
    buildLongSheet(1, {name: 'Past', eventDate: '2027-05-01'}),
    buildLongSheet(2, {name: 'Later', eventDate: '2027-06-13'}),
    buildLongSheet(3, {name: 'Today'}),
  ];
  const app = await launchApp({stored: {sheets}});
  await expectVisible(app.getText('Past'));
  expect(
    await app
      .getButton(/^Open /)
      .evaluateAll(cards => cards.map(card => card.ariaLabel)),
  ).toEqual([
    'Open Today, May 2, 2027, Key time 09:00 · 3 lines',
    'Open Later, Jun 13, 2027, Key time 09:00 · 2 lines',
    'Open Past, May 1, 2027, Key time 09:00 · 1 line',
  ]);
});

test('a duplicate is listed after a restart', async () => {
  const app = await selectFromMenu('Duplicate');
  await expectVisible(app.getText('Pine Hill (copy)'));
  await app.page.reload();
  await expectVisible(app.getText('Pine Hill (copy)'));
  await expectVisible(app.getText('Pine Hill'));
});

test('a duplicate beyond the storage limit is refused', async () => {
  const app = await selectFromMenu(
    'Duplicate',
    Array.from({length: 20}, () => buildLongSheet(500)),
  );
  await expectVisible(app.getText(/holds 500 sheets and 10000 lines/));
  expect(await app.readStored('sheets')).toHaveLength(20);
});

test('a confirmed deletion removes the sheet', async () => {
  const app = await selectFromMenu('Delete');
  await app.tap('Delete sheet');
  await expectVisible(app.getText('No route sheets yet — add one'));
  expect(await app.readStored('sheets')).toEqual([]);
});

test('a cancelled deletion keeps the sheet', async () => {
  const app = await selectFromMenu('Delete');
  await app.tap('Cancel');
  await expectHidden(app.getButton('Delete sheet'));
  expect(await app.readStored('sheets')).toHaveLength(1);
});

test('a name with markup or placeholders stays text', async () => {
  const name = '<b>{{date}}</b> $t(common.back) $& 50%';
  const app = await launchApp({
    stored: {sheets: [buildSheet(undefined, {name})]},
  });
  await app.tap(`More for ${name}`);
  await app.tap('Delete');
  await expectVisible(app.getText(`“${name}” will be gone for good.`));
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'the event date is the same in %s',
  async timezoneId => {
    const app = await launchApp({stored: {sheets: [buildSheet()]}, timezoneId});
    await expectVisible(app.getButton(/^Open Pine Hill, May 2, 2027/));
  },
);
