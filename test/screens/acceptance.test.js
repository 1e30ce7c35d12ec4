import {fireEvent, screen} from '@testing-library/react-native';
import {encodeWheelPacket} from '../standIns/bluetooth';
import {
  SENSOR_SETTINGS,
  buildFreeTime,
  buildReset,
  buildSheet,
  buildSpeed,
} from '../support/builders';
import {
  expectFigure,
  pressControl,
  renderApp,
  renderRide,
  runAndSettle,
  swipeDashboard,
  typeInField,
} from './renderApp';

test('1. a fresh install shows the empty message and has no records', async () => {
  const {storage} = await renderApp();
  expect(screen.getByText('No route sheets yet — add one')).toBeOnTheScreen();
  expect(storage.items.size).toBe(0);
});

test('2a. a sheet with one speed line is saved and listed', async () => {
  await renderApp();
  await pressControl('Add route sheet');
  await pressControl('Add line');
  await typeInField('Start mileage', '0.0');
  await typeInField('Average speed', '24');
  await pressControl('Save');
  await pressControl('Save sheet');
  expect(screen.getByText('Key time 09:00 · 1 line')).toBeOnTheScreen();
});

test('2b. removing that line blocks Save with an error', async () => {
  const app = await renderApp({stored: {sheets: [buildSheet()]}});
  await pressControl(/^Open Pine Hill/);
  fireEvent(screen.getByTestId('line-row'), 'accessibilityAction');
  await pressControl('Save sheet');
  expect(screen.getByText('Add a speed line at mile 0.00.')).toBeOnTheScreen();
  expect(app.readStored('sheets')[0].lines).toHaveLength(1);
});

test('3a. at 2.00 mi and 09:04:50 the rider is EARLY 10 without GO', async () => {
  await renderRide({mileage: 2, secondsAfterKey: 290});
  expectFigure('status', 'EARLY');
  expectFigure('status-seconds', '−10');
  expect(screen.queryByText('GO')).toBeNull();
});

test('3b. at 09:05:30 the rider is ON TIME with GO', async () => {
  const app = await renderRide({mileage: 2, secondsAfterKey: 290});
  await app.advanceSeconds(40);
  expectFigure('status', 'ON TIME');
  expect(screen.getByText('GO')).toBeOnTheScreen();
});

test('4. at 09:06:10 the rider is LATE 11', async () => {
  await renderRide({mileage: 2, secondsAfterKey: 370});
  expectFigure('status', 'LATE');
  expectFigure('status-seconds', '+11');
});

test('5a. two swipes right and one left turn 5.00 into 5.10', async () => {
  await renderRide({mileage: 5});
  await swipeDashboard(100);
  await swipeDashboard(100);
  await swipeDashboard(-100);
  expectFigure('mileage', '5.10');
});

test('5b. a swipe left at 0.05 gives 0.00', async () => {
  await renderRide({mileage: 0.05});
  await swipeDashboard(-100);
  expectFigure('mileage', '0.00');
});

test('6. a reset jumps the mileage and counts down to its due end', async () => {
  const lines = [buildSpeed(0, 24), buildReset(10, 12, {durationSec: 300})];
  const app = await renderRide({lines, mileage: 9.9, secondsAfterKey: 1493});
  await app.rideFor(17, 24);
  expectFigure('mileage', '12.00');
  expectFigure('countdown', '4:50');
  await app.advanceSeconds(290);
  expect(screen.queryByTestId('countdown')).toBeNull();
  expect(screen.getByTestId('status')).toBeOnTheScreen();
});

test('7. free time counts down 10 minutes and keeps the mileage', async () => {
  await renderRide({
    lines: [buildSpeed(0, 24), buildFreeTime(15, 600)],
    mileage: 14.9,
    secondsAfterKey: 2250,
  });
  await swipeDashboard(100);
  expect(screen.getByText('FREE TIME')).toBeOnTheScreen();
  expectFigure('countdown', '10:00');
  expectFigure('mileage', '15.00');
});

test('8. Check passed at 20.00 makes the next possible 23.00', async () => {
  await renderRide({mileage: 20});
  await pressControl('Check passed');
  expectFigure('next-possible', '23.00');
});

test('9. the border warns 0.10 mi before a possible at 20 mph', async () => {
  const app = await renderRide({mileage: 22.85, lastCheckMileage: 20});
  await app.rideFor(5, 20);
  expect(screen.queryByTestId('warning-border')).toBeNull();
  await app.rideFor(5, 20.01);
  expectFigure('mileage', '22.90');
  expect(screen.getByTestId('warning-border')).toBeOnTheScreen();
});

test('10. 766 revolutions of a 2100 mm wheel add about 1.00 mi', async () => {
  const {bluetooth} = await renderRide({
    mileage: 0.005,
    settings: SENSOR_SETTINGS,
  });
  await runAndSettle(() => bluetooth.emitPacket(encodeWheelPacket(0, 0)));
  expectFigure('mileage', '0.00');
  await runAndSettle(() => bluetooth.emitPacket(encodeWheelPacket(766, 1)));
  expectFigure('mileage', '1.00');
});

test('11. 15 s without fixes show NO SIGNAL, hold the mileage and keep the clock', async () => {
  const app = await renderRide({mileage: 1});
  await app.rideFor(11, 24);
  expect(screen.getByText('GPS')).toBeOnTheScreen();
  await app.advanceSeconds(15);
  expect(screen.getByText('NO SIGNAL')).toBeOnTheScreen();
  expectFigure('mileage', '1.06');
  expectFigure('key-seconds', '36');
});

test('12. a confirmed Zero clears the mileage and the next possible, and keeps the check', async () => {
  const app = await renderRide({mileage: 30});
  await pressControl('Check passed');
  fireEvent(screen.getByRole('button', {name: 'Zero'}), 'pressIn');
  await runAndSettle(() => jest.advanceTimersByTime(2000));
  await pressControl('Set to 0.00');
  expectFigure('mileage', '0.00');
  expectFigure('next-possible', '0.00');
  expect(app.readStored('checks')).toMatchObject([{mileage: 30}]);
});
