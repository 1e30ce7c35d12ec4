import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from '../../App';
import {createStandInDevices} from '../standIns/devices';
import {createMotorcycle} from '../standIns/motorcycle';
import {createStorageStandIn} from '../standIns/storage';
import {createVirtualClock} from '../standIns/virtualClock';
import {
  buildSheet,
  buildStoredItems,
  getTimeAfterKey,
} from '../support/builders';
import {buildSession} from '../support/buildSession';

// The libraries' animation and toast timers must not outlive a test.
jest.useFakeTimers();

const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

export const runAndSettle = callback =>
  act(async () => {
    callback();
  });

export const pressControl = (name, role = 'button') => {
  const control = screen.getByRole(role, {name});
  return runAndSettle(() => fireEvent.press(control));
};

export const typeInField = (label, text) => {
  const field = screen.getByLabelText(label);
  return runAndSettle(() => fireEvent.changeText(field, text));
};

export const swipeDashboard = translationX =>
  runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('mileage-swipe'), [
      {translationX, translationY: 0},
    ]),
  );

export const expectFigure = (testId, text) =>
  expect(screen.getByTestId(testId)).toHaveTextContent(text);

/** Renders the whole app with React Native's components and stand-in devices. */
export const renderApp = async ({
  stored = {},
  secondsAfterKey = -60,
  prepareDevices,
} = {}) => {
  const clock = createVirtualClock(getTimeAfterKey(secondsAfterKey));
  const storage = createStorageStandIn(buildStoredItems(stored));
  const devices = createStandInDevices({clock, storage});
  const motorcycle = createMotorcycle();
  prepareDevices?.(devices);

  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App devices={devices} />
    </SafeAreaProvider>,
  );
  await runAndSettle(() => {});

  return {
    ...devices,
    advanceSeconds: seconds =>
      runAndSettle(() => clock.advanceBy(seconds * 1000)),
    rideFor: (seconds, speedMph) =>
      runAndSettle(() => {
        for (let second = 0; second < seconds; second++) {
          clock.advanceBy(1000);
          motorcycle.rideOneSecond(devices, speedMph);
        }
      }),
    readStored: key => JSON.parse(storage.items.get(key)).data,
  };
};

/** Renders the app with a ride in progress at `mileage`. */
export const renderRide = ({
  lines,
  mileage,
  lastCheckMileage,
  settings,
  ...options
}) => {
  const sheet = buildSheet(lines);
  const session = buildSession(sheet, {mileage, lastCheckMileage});
  return renderApp({
    stored: {sheets: [sheet], session, settings},
    secondsAfterKey: 10,
    ...options,
  });
};
