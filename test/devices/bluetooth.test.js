import {setUpBluetooth} from './setUpBluetooth';

jest.useFakeTimers();

const NEARBY_DEVICES = ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'];

describe('requestAccess on android', () => {
  const platform = 'android';

  test.each([
    [31, NEARBY_DEVICES, 'granted'],
    [31, ['BLUETOOTH_SCAN'], 'denied'],
    [30, ['ACCESS_FINE_LOCATION'], 'granted'],
    [30, [], 'denied'],
  ])(
    'on API %i maps a grant of %j to %s',
    async (apiLevel, grantedOnPrompt, expected) => {
      const {bluetooth} = setUpBluetooth({platform, apiLevel, grantedOnPrompt});
      expect(await bluetooth.requestAccess({canPrompt: true})).toBe(expected);
    },
  );

  test('does not ask for location on Android 12', async () => {
    const {bluetooth, permissions} = setUpBluetooth({platform, apiLevel: 31});
    await bluetooth.requestAccess({canPrompt: true});
    expect(permissions.prompts).toEqual([NEARBY_DEVICES]);
  });

  test('shows no dialog when canPrompt is false', async () => {
    const {bluetooth, permissions} = setUpBluetooth({platform});
    expect(await bluetooth.requestAccess({canPrompt: false})).toBe('denied');
    expect(permissions.prompts).toEqual([]);
  });
});

describe('requestAccess on ios', () => {
  const platform = 'ios';

  test.each([
    ['PoweredOn', 'granted'],
    ['PoweredOff', 'granted'],
    ['Unauthorized', 'denied'],
  ])('waits for the dialog and maps %s to %s', async (state, expected) => {
    const {bluetooth, radio} = setUpBluetooth({
      platform,
      adapterState: 'Unknown',
    });
    const access = bluetooth.requestAccess({canPrompt: true});
    await jest.advanceTimersByTimeAsync(30000);
    radio.setAdapterState(state);
    expect(await access).toBe(expected);
  });

  test('does not create the manager when canPrompt is false', async () => {
    const {bluetooth, radio} = setUpBluetooth({platform});
    await bluetooth.requestAccess({canPrompt: false});
    expect(radio.hasClient()).toBe(false);
  });

  test('reports an earlier refusal when canPrompt is false', async () => {
    const {bluetooth} = setUpBluetooth({
      platform,
      adapterState: 'Unauthorized',
    });
    await bluetooth.requestAccess({canPrompt: true});
    expect(await bluetooth.requestAccess({canPrompt: false})).toBe('denied');
  });

  test('leaves no subscription', async () => {
    const {bluetooth, getSubscribedEvents} = setUpBluetooth({platform});
    await bluetooth.requestAccess({canPrompt: true});
    expect(getSubscribedEvents()).toEqual([]);
  });
});

describe.each(['android', 'ios'])('watchState on %s', platform => {
  test.each([
    [[], ['on']],
    [['Resetting', 'Unknown'], ['on']],
    [
      ['PoweredOff', 'PoweredOn'],
      ['on', 'off', 'on'],
    ],
    [
      ['Unauthorized', 'Unsupported'],
      ['on', 'denied', 'unsupported'],
    ],
  ])('reports PoweredOn followed by %j as %j', async (states, expected) => {
    const {bluetooth, radio} = setUpBluetooth({platform});
    const listener = jest.fn();
    bluetooth.watchState(listener);
    await jest.runAllTimersAsync();
    states.forEach(radio.setAdapterState);
    expect(listener.mock.calls.flat()).toEqual(expected);
  });

  test('reports nothing after unsubscribe', async () => {
    const {bluetooth, radio} = setUpBluetooth({platform});
    const listener = jest.fn();
    const unsubscribe = bluetooth.watchState(listener);
    unsubscribe();
    radio.setAdapterState('PoweredOff');
    await jest.runAllTimersAsync();
    expect(listener).not.toHaveBeenCalled();
  });
});
