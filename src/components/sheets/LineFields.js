import {useEffect, useRef} from 'react';
import {t, translateError} from '../../i18n';
import {
  DURATION_FIELDS,
  REQUIRED_FIELDS,
  formatDurationFields,
  hasDuration,
  isDurationAutomatic,
} from '../../sheets/lineForm';
import {Columns} from '../Columns';
import {InputField} from '../InputField';
import {PillButton} from '../PillButton';
import {Typography} from '../Typography';

const FIELD_UNITS = {atMileage: 'miles', resumeMileage: 'miles', avgMph: 'mph'};

// Everything that must be typed is in the first row, above the keyboard.
const getFieldRows = type => {
  const requiredFields = REQUIRED_FIELDS[type];
  if (type === 'reset') {
    return [requiredFields, DURATION_FIELDS];
  }
  return [
    hasDuration(type)
      ? [...requiredFields, ...DURATION_FIELDS]
      : requiredFields,
  ];
};

/** The inputs for `form.type`. `durationSec` is shown while the duration is automatic. */
export const LineFields = ({form, errors, durationSec, onChange, onSubmit}) => {
  const inputsRef = useRef({});
  const fieldRows = getFieldRows(form.type);
  const isAutomatic = isDurationAutomatic(form);
  const texts = isAutomatic
    ? {...form, ...formatDurationFields(durationSec)}
    : form;

  useEffect(() => {
    inputsRef.current.atMileage.focus();
  }, [form.id, form.type]);

  const changeField = (name, text) => {
    // Typing 5 over an automatic 5:12 means 5:00, so the other part is cleared.
    const isOverride = isAutomatic && DURATION_FIELDS.includes(name);
    onChange({
      ...(isOverride && {...formatDurationFields(null), autoDuration: false}),
      [name]: text,
    });
  };

  const renderField = (name, index, rowFields) => {
    const nextName = rowFields[index + 1];
    return (
      <InputField
        key={name}
        ref={input => {
          inputsRef.current[name] = input;
        }}
        label={t(`lineEditor.${name}`, {context: form.type})}
        unit={FIELD_UNITS[name] && t(`units.${FIELD_UNITS[name]}`)}
        value={texts[name]}
        error={translateError(errors[name])}
        autoFocus={name === 'atMileage'}
        keyboardType={
          DURATION_FIELDS.includes(name) ? 'number-pad' : 'decimal-pad'
        }
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={text => changeField(name, text)}
        onSubmitEditing={
          nextName ? () => inputsRef.current[nextName].focus() : onSubmit
        }
      />
    );
  };

  return (
    <>
      {fieldRows.map(rowFields => (
        <Columns
          key={rowFields[0]}
          weights={rowFields.map(name => (FIELD_UNITS[name] ? 3 : 2))}
        >
          {rowFields.map(renderField)}
        </Columns>
      ))}
      {isAutomatic && (
        <Typography variant="hint">
          {t('lineEditor.autoDurationHint')}
        </Typography>
      )}
      {form.type === 'reset' && !isAutomatic && (
        <PillButton
          label={t('lineEditor.useAutoDuration')}
          variant="tinted"
          onPress={() => onChange({autoDuration: true})}
        />
      )}
      {form.type === 'newLoop' && (
        <Typography variant="hint">{t('lineEditor.newLoopHint')}</Typography>
      )}
    </>
  );
};
