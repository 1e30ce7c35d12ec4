import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useDevices} from '../../contexts/DevicesContext';
import {FieldFrame} from '../FieldFrame';
import {TouchTarget} from '../TouchTarget';
import {Typography} from '../Typography';

/** A field that opens the platform's date or time picker. */
export const PickerField = ({label, text, mode, value, onChange}) => {
  const {DateTimePicker} = useDevices();
  const [isOpen, setIsOpen] = useState(false);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handleConfirm = date => {
    setIsOpen(false);
    onChange(date);
  };

  return (
    <FieldFrame label={label} isFocused={isOpen}>
      <TouchTarget
        aria-label={`${label}, ${text}`}
        onPress={openPicker}
        style={styles.target}
      >
        <Typography variant="section">{text}</Typography>
      </TouchTarget>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  target: {flex: 1, justifyContent: 'center', paddingLeft: 14},
});
