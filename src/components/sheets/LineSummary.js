import {StyleSheet, View} from 'react-native';
import {COLORS, LINE_TYPE_COLORS} from '../../constants/theme';
import {t, translateError} from '../../i18n';
import {
  formatDueTime,
  formatDuration,
  formatMileage,
  NO_VALUE,
} from '../../utils/format';
import {Typography} from '../Typography';

const ERROR_COLORS = {background: COLORS.dangerTint, text: COLORS.danger};
const TYPO_COLORS = {background: COLORS.cautionTint, text: COLORS.caution};

/** Shows one row of proofreadLines: values, due time and any fault. */
export const LineSummary = ({
  row: {line, timing, error, likelyTypo},
  keyTime,
  style,
}) => {
  const fault =
    translateError(error) ?? (likelyTypo && t(`sheetEditor.${likelyTypo}`));
  const faultColors = error ? ERROR_COLORS : TYPO_COLORS;
  const durationSec = line.durationSec ?? timing?.durationSec;
  const detail = t(`sheetEditor.lineDetails.${line.type}`, {
    mph: line.avgMph,
    mileage: line.resumeMileage,
    duration:
      durationSec === undefined ? NO_VALUE : formatDuration(durationSec),
    nextLoopNumber: line.loop + 2,
  });

  return (
    <View
      style={[
        styles.summary,
        fault && {backgroundColor: faultColors.background},
        style,
      ]}
    >
      <View style={styles.values}>
        <Typography variant="figure" style={styles.mileage}>
          {formatMileage(line.atMileage)}
        </Typography>
        <View
          style={[
            styles.typeBar,
            {backgroundColor: LINE_TYPE_COLORS[line.type]},
          ]}
        />
        <View style={styles.description}>
          <Typography variant="strong">
            {t(`lineTypes.${line.type}`)}
          </Typography>
          <Typography variant="hint">{detail}</Typography>
        </View>
        <Typography
          variant="strong"
          maxFontSizeMultiplier={1.25}
          style={styles.dueTime}
        >
          {timing ? formatDueTime(keyTime, timing.dueSec) : NO_VALUE}
        </Typography>
      </View>
      {fault && (
        <Typography variant="hint" color={faultColors.text}>
          {fault}
        </Typography>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 10,
    backgroundColor: COLORS.surface,
  },
  values: {flexDirection: 'row', alignItems: 'center', gap: 8},
  mileage: {minWidth: 68, fontSize: 24, textAlign: 'right'},
  typeBar: {width: 5, height: 34, borderRadius: 3},
  description: {flex: 1},
  dueTime: {fontVariant: ['tabular-nums']},
});
