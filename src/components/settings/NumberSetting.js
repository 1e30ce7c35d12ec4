import {useState} from 'react';
import {Platform} from 'react-native';
import {RANGES} from '../../constants/limits';
import {useMutations, useSettings} from '../../contexts/ServicesContext';
import {t, translateError} from '../../i18n';
import {parseNumber} from '../../utils/parseNumber';
import {InputField} from '../InputField';

// The iOS number pads have no minus key.
const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Edits the numeric setting `name`, and saves each valid value at once. */
export const NumberSetting = ({name, unit}) => {
  const {updateSettings} = useMutations();
  const savedValue = useSettings()[name];
  const [lastEdit, setLastEdit] = useState(null);
  // An edit is obsolete once something else, such as Sync now, changes the value.
  const edit = lastEdit?.savedValue === savedValue ? lastEdit : null;

  const handleChangeText = text => {
    const {value, error} = parseNumber(text, RANGES[name]);
    // The valid prefix of invalid text, the 1 of 15, must not stay in effect.
    const originalValue = edit?.originalValue ?? savedValue;
    const newValue = error ? originalValue : value;
    setLastEdit({text, error, originalValue, savedValue: newValue});
    updateSettings({[name]: newValue});
  };

  return (
    <InputField
      label={t(`settings.${name}`)}
      unit={t(`units.${unit}`)}
      value={edit?.text ?? String(savedValue)}
      error={
        edit?.error &&
        t('settings.valueKept', {
          error: translateError(edit.error),
          value: savedValue,
        })
      }
      keyboardType={RANGES[name].min < 0 ? SIGNED_KEYBOARD : 'number-pad'}
      onChangeText={handleChangeText}
      onBlur={() => setLastEdit(edit?.error ? edit : null)}
    />
  );
};
