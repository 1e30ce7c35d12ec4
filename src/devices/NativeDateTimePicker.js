import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {PickerModal} from '../components/PickerModal';
import {COLORS} from '../constants/theme';

const AndroidDialogPicker = props => {
  // The dialog opens once; opening it on a later render would reset its value.
  const [{mode, value, onConfirm, onCancel}] = useState(props);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    });
  }, [mode, value, onConfirm, onCancel]);

  return null;
};

const IosSheetPicker = ({mode, title, value, onConfirm, onCancel}) => {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <PickerModal
      title={title}
      onConfirm={() => onConfirm(selectedDate)}
      onCancel={onCancel}
    >
      <DateTimePicker
        testID="ios-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        accentColor={COLORS.accent}
        themeVariant="light"
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </PickerModal>
  );
};

/**
 * Open while mounted. Takes `{mode: 'date' | 'time', title, value: Date}` and
 * ends with one call of `onConfirm(date)` or `onCancel()`.
 */
export const NativeDateTimePicker = props =>
  Platform.OS === 'android' ? (
    <AndroidDialogPicker {...props} />
  ) : (
    <IosSheetPicker {...props} />
  );

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
