import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {TEXT_STYLES} from '../constants/theme';
import {FieldFrame} from './FieldFrame';
import {Typography} from './Typography';

export const InputField = ({label, unit, error, onBlur, ...inputProps}) => {
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <FieldFrame label={label} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={1.5}
        returnKeyType="done"
        selectTextOnFocus={!isFocused && inputProps.value !== ''}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
        {...inputProps}
      />
      {unit && (
        <Typography variant="hint" style={styles.unit}>
          {unit}
        </Typography>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  // FieldFrame draws the focus ring.
  input: {
    ...TEXT_STYLES.section,
    flex: 1,
    minWidth: 0,
    paddingLeft: 14,
    paddingRight: 6,
    paddingVertical: 13,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: {alignSelf: 'center', marginRight: 12},
});
