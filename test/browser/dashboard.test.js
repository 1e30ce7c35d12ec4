import {buildLoopEnd, buildSheet, buildSpeed} from '../support/builders';
import {buildSession} from '../support/buildSession';
import {expectVisible, setUpBrowser} from './setUpBrowser';

const {launchApp} = setUpBrowser();

const sheet = buildSheet([buildSpeed(0, 24), buildLoopEnd(20)]);

/** Opens on time at 5.00 miles. */
const openDashboard = async options => {
  const stored = {sheets: [sheet], session: buildSession(sheet, {mileage: 5})};
  const app = await launchApp({stored, secondsAfterKey: 760, ...options});
  await expectVisible(app.page.getByTestId('mileage'));
  return app;
};

const expectFigure = (app, testId, text) =>
  expectVisible(app.page.getByTestId(testId).and(app.getText(text)));

const countBorderOpacities = app =>
  app.page.getByTestId('warning-border').evaluate(
    border =>
      new Promise(resolve => {
        const opacities = [];
        const sampleOpacity = () => {
          opacities.push(getComputedStyle(border).opacity);
          if (opacities.length < 30) {
            requestAnimationFrame(sampleOpacity);
          } else {
            resolve(new Set(opacities.slice(10)).size);
          }
        };
        sampleOpacity();
      }),
  );

test('a toast shows the mileage after the latest swipe', async () => {
  const app = await openDashboard();
  await app.swipe(app.page.getByTestId('status-tile'), 200);
  await app.swipe(app.page.getByTestId('status-tile'), 200);
  await expectVisible(app.getButton('Mileage 5.20'));
});

test('a mostly vertical wipe changes nothing', async () => {
  const app = await openDashboard();
  await app.swipe(app.page.getByTestId('status-tile'), 100, 260);
  expect(await app.readText('mileage')).toBe('5.00');
});

test('a swipe across Check passed records no check', async () => {
  const app = await openDashboard();
  await app.swipe(app.getButton('Check passed'), -160);
  await expectFigure(app, 'mileage', '4.90');
  expect(await app.readText('next-possible')).toBe('4.90');
});

test('a swipe across the check toast does not undo the check', async () => {
  const app = await openDashboard();
  await app.tap('Check passed');
  await app.swipe(app.getButton(/Undo$/), 200);
  await expectFigure(app, 'mileage', '5.10');
  expect(await app.readText('next-possible')).toBe('8.00');
});

test('Undo takes a check back', async () => {
  const app = await openDashboard();
  await app.tap('Check passed');
  await expectFigure(app, 'next-possible', '8.00');
  await app.tap(/Undo$/);
  await expectFigure(app, 'next-possible', '5.00');
});

test('the keypad sets the mileage', async () => {
  const app = await openDashboard();
  await app.typeMileage('12.4');
  await expectFigure(app, 'mileage', '12.40');
});

test('the keypad refuses a mileage beyond the end of the loop', async () => {
  const app = await openDashboard();
  await app.typeMileage('124');
  await expectVisible(app.getText('This loop ends at 20.00.'));
  expect(await app.readText('mileage')).toBe('5.00');
});

test('a short hold on Zero asks nothing', async () => {
  const app = await openDashboard();
  await app.hold(app.getButton('Zero'), () => app.page.waitForTimeout(700));
  expect(await app.getButton('Set to 0.00').count()).toBe(0);
});

test('Zero names the loop that it goes to', async () => {
  const app = await openDashboard({secondsAfterKey: 2990});
  await app.hold(app.getButton('Zero'), () =>
    expectVisible(app.getText('Go to 0.00 of loop 2?')),
  );
  await app.tap('Set to 0.00');
  await expectVisible(app.getText('Loop 2 miles'));
});

test('End ride returns to the sheet after a confirmation', async () => {
  const app = await openDashboard();
  await app.tap('End ride');
  await app.page
    .getByRole('dialog')
    .getByRole('button', {name: 'End ride'})
    .tap();
  await expectVisible(app.getButton('Ride Pine Hill'));
});

test('a restart opens on the dashboard with the distance ridden', async () => {
  const app = await openDashboard({controls: {speedMph: 24}});
  await app.advanceSeconds(153);
  await app.page.reload();
  await expectVisible(app.page.getByTestId('mileage'));
  await app.advanceSeconds(149);
  await expectFigure(app, 'mileage', '7.00');
});

describe('the warning border', () => {
  test('flashes at first', async () => {
    expect(await countBorderOpacities(await openDashboard())).toBeGreaterThan(
      1,
    );
  });

  test('is steady after 20 s in open ground', async () => {
    const app = await openDashboard();
    await app.advanceSeconds(21);
    expect(await countBorderOpacities(app)).toBe(1);
  });

  test('is steady with reduced motion', async () => {
    expect(
      await countBorderOpacities(
        await openDashboard({reducedMotion: 'reduce'}),
      ),
    ).toBe(1);
  });
});

test('a hold on Zero survives a finger that slides', async () => {
  const app = await openDashboard();
  await app.hold(app.getButton('Zero'), async moveFinger => {
    await moveFinger(0, 20);
    await expectVisible(app.getButton('Set to 0.00'));
  });
});
