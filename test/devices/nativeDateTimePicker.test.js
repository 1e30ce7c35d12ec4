import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {NativeDateTimePicker} from '../../src/devices/NativeDateTimePicker';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

const PICKED_DATE = new Date(2020, 0, 1, 9, 24);

const createPicker = onConfirm => (
  <NativeDateTimePicker
    mode="time"
    title="Key time"
    value={new Date(2020, 0, 1, 9)}
    onConfirm={onConfirm}
    onCancel={() => {}}
  />
);

test('iOS confirms the spun time on Done', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onConfirm = jest.fn();
  render(createPicker(onConfirm));
  fireEvent(screen.getByTestId('ios-picker'), 'change', {
    nativeEvent: {timestamp: PICKED_DATE.getTime()},
  });
  fireEvent.press(screen.getByText('Done'));
  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});

describe('Android', () => {
  let openDialog;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    openDialog = jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockReset()
      .mockImplementation(() => {});
  });

  test('confirms the time set in the dialog', () => {
    const onConfirm = jest.fn();
    render(createPicker(onConfirm));
    openDialog.mock.calls[0][0].onValueChange({}, PICKED_DATE);
    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  test('does not reopen the dialog on a render', () => {
    render(createPicker(jest.fn()));
    screen.rerender(createPicker(jest.fn()));
    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});
