import {useState} from 'react';
import {PickerModal} from '../../src/components/PickerModal';
import {COLORS, RADII, TEXT_STYLES} from '../../src/constants/theme';
import {formatHourMinute, formatIsoDate} from '../../src/utils/dates';

const INPUT_STYLE = {
  ...TEXT_STYLES.title,
  padding: 16,
  border: 0,
  borderRadius: RADII.card,
  background: COLORS.page,
};

/** Stand-in for src/devices/NativeDateTimePicker.js on an HTML input. */
export const BrowserDateTimePicker = ({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}) => {
  const [texts, setTexts] = useState({
    date: formatIsoDate(value),
    time: formatHourMinute(value),
  });
  const date = new Date(`${texts.date}T${texts.time}`);
  const isComplete = date.getFullYear() >= 1000;

  return (
    <PickerModal
      title={title}
      onConfirm={() => onConfirm(isComplete ? date : value)}
      onCancel={onCancel}
    >
      <input
        type={mode}
        aria-label={title}
        value={texts[mode]}
        onChange={event => setTexts({...texts, [mode]: event.target.value})}
        style={INPUT_STYLE}
      />
    </PickerModal>
  );
};
