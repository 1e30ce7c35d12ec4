import {StyleSheet, View} from 'react-native';
import {t, translateDate, translateError} from '../../i18n';
import {
  formatHourMinute,
  formatIsoDate,
  parseHourMinute,
  parseIsoDate,
} from '../../utils/dates';
import {Columns} from '../Columns';
import {InputField} from '../InputField';
import {SurfaceCard} from '../SurfaceCard';
import {SwitchRow} from '../SwitchRow';
import {Typography} from '../Typography';
import {PickerField} from './PickerField';

// The picker needs a date. This one has no daylight saving change to skip an hour.
const createPickerTime = keyTime => {
  const {hours, minutes} = parseHourMinute(keyTime);
  return new Date(2020, 0, 1, hours, minutes);
};

export const SheetDetailsForm = ({sheet, nameError, onChange}) => (
  <View style={styles.form}>
    <InputField
      label={t('sheetEditor.name')}
      value={sheet.name}
      error={translateError(nameError)}
      autoCapitalize="words"
      multiline
      submitBehavior="blurAndSubmit"
      onChangeText={name => onChange({name})}
    />
    <Columns weights={[4, 3]}>
      <PickerField
        label={t('sheetEditor.eventDate')}
        mode="date"
        text={translateDate(sheet.eventDate).full}
        value={parseIsoDate(sheet.eventDate)}
        onChange={date => onChange({eventDate: formatIsoDate(date)})}
      />
      <PickerField
        label={t('sheetEditor.keyTime')}
        mode="time"
        text={sheet.keyTime}
        value={createPickerTime(sheet.keyTime)}
        onChange={date => onChange({keyTime: formatHourMinute(date)})}
      />
    </Columns>
    <Typography variant="hint">{t('sheetEditor.keyTimeHint')}</Typography>
    <SurfaceCard>
      <SwitchRow
        title={t('sheetEditor.wholeMinuteChecks')}
        hint={t('sheetEditor.wholeMinuteChecksHint')}
        value={sheet.wholeMinuteChecks}
        onChange={wholeMinuteChecks => onChange({wholeMinuteChecks})}
      />
    </SurfaceCard>
  </View>
);

const styles = StyleSheet.create({form: {gap: 12}});
