import {fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {Typography} from '../../src/components/Typography';
import {SENSOR_SETTINGS, buildSheet} from '../support/builders';
import {
  expectFigure,
  pressControl,
  renderApp,
  renderRide,
  runAndSettle,
  swipeDashboard,
} from './renderApp';

// The spy counts rendered texts, and injects a render error.
jest.mock('../../src/components/Typography', () => ({Typography: jest.fn()}));
const {Typography: ActualTypography} = jest.requireActual(
  '../../src/components/Typography',
);

beforeEach(() => {
  Typography.mockImplementation(ActualTypography);
});

const renderWithLocationAccess = access =>
  renderRide({prepareDevices: ({location}) => location.setAccess(access)});

test('Ride opens the start countdown and keeps the screen awake', async () => {
  const {outputs} = await renderApp({stored: {sheets: [buildSheet()]}});
  await pressControl('Ride Pine Hill');
  expectFigure('countdown', '1:00');
  expect(outputs.isKeptAwake).toBe(true);
});

test('location is first requested on Ride', async () => {
  const {location} = await renderApp({stored: {sheets: [buildSheet()]}});
  expect(location.getPromptCount()).toBe(0);
  await pressControl('Ride Pine Hill');
  expect(location.getPromptCount()).toBe(1);
});

test('no screen stays mounted behind the dashboard', async () => {
  await renderApp({stored: {sheets: [buildSheet()]}});
  await pressControl('Ride Pine Hill');
  expect(
    screen.queryByText('Pine Hill', {includeHiddenElements: true}),
  ).toBeNull();
});

test('a tick renders only the figures that changed', async () => {
  const app = await renderRide({});
  await app.rideFor(1, 0);
  Typography.mockClear();
  await app.advanceSeconds(1);
  expect(Typography.mock.calls.map(([props]) => props.children)).toEqual([
    '09:00:12',
    '+12',
    '12',
  ]);
});

test('a swipe gives a haptic tick', async () => {
  const {outputs} = await renderRide({});
  await swipeDashboard(100);
  expect(outputs.hapticTickCount).toBe(1);
});

test.each([
  ['increment', '5.10'],
  ['decrement', '4.90'],
])(
  'the screen reader action %s gives %s',
  async (actionName, expectedMileage) => {
    await renderRide({mileage: 5});
    fireEvent(screen.getByLabelText('Mileage'), 'accessibilityAction', {
      nativeEvent: {actionName},
    });
    expectFigure('mileage', expectedMileage);
  },
);

test('the back button asks before ending the ride', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderRide({});
  await runAndSettle(() =>
    addEventListener.mock.calls.findLast(([, handleBack]) => handleBack()),
  );
  expect(screen.getByText('End this ride?')).toBeOnTheScreen();
});

test('without signal the status is marked and the speed is a dash', async () => {
  await renderRide({});
  expect(screen.getByText('BASED ON HELD MILEAGE')).toBeOnTheScreen();
  expectFigure('actual-speed', '–');
});

test.each([
  ['denied', 'OnMinute isn’t allowed to use your location.', 'locationDenied'],
  [
    'approximate',
    'Precise location is off for OnMinute.',
    'locationApproximate',
  ],
  ['off', 'Location is switched off.', 'locationOff'],
])(
  'location %s shows a banner that opens system settings',
  async (access, message, problem) => {
    const {outputs} = await renderWithLocationAccess(access);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await pressControl('Open settings');
    expect(outputs.openedSettings).toEqual([problem]);
  },
);

test('GPS starts on return from system settings', async () => {
  const app = await renderWithLocationAccess('denied');
  app.location.setAccess('granted');
  await runAndSettle(() => app.appState.setForeground(true));
  await app.rideFor(1, 0);
  expect(screen.getByText('GPS')).toBeOnTheScreen();
  expect(screen.queryByText('Open settings')).toBeNull();
});

test('swipes work with location denied', async () => {
  await renderWithLocationAccess('denied');
  await swipeDashboard(100);
  expectFigure('mileage', '0.10');
});

test('the source indicator switches from the sensor to GPS', async () => {
  const app = await renderRide({settings: SENSOR_SETTINGS});
  await pressControl('Mileage source: SENSOR');
  await pressControl('Switch');
  expect(app.readStored('settings').source).toBe('gps');
  expect(app.location.getWatcherCount()).toBe(1);
});

test('after a render error the rider returns to a ride that kept counting', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const app = await renderRide({mileage: 1});
  Typography.mockImplementation(props => {
    if (props.testID === 'key-seconds') {
      throw new Error('Injected render error');
    }
    return ActualTypography(props);
  });
  await app.advanceSeconds(1);
  await app.rideFor(11, 24);

  Typography.mockImplementation(ActualTypography);
  await pressControl('Back to the ride');
  expectFigure('mileage', '1.06');
  consoleError.mockRestore();
});
