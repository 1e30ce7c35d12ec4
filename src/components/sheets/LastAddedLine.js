import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../constants/theme';
import {t} from '../../i18n';
import {proofreadLines} from '../../sheets/proofreading';
import {Typography} from '../Typography';
import {LineSummary} from './LineSummary';

/** Lets the rider check each due time against the print during a run of entries. */
export const LastAddedLine = memo(({sheet, lineId}) => {
  const row = proofreadLines(sheet.lines).rows.find(
    ({line}) => line.id === lineId,
  );

  return (
    <View
      accessible
      aria-live="polite"
      testID="last-added"
      style={styles.section}
    >
      <Typography variant="label">{t('lineEditor.lastAdded')}</Typography>
      <LineSummary row={row} keyTime={sheet.keyTime} style={styles.summary} />
    </View>
  );
});

const styles = StyleSheet.create({
  section: {gap: 6},
  summary: {borderRadius: RADII.card},
});
