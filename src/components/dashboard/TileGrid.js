import {StyleSheet} from 'react-native';
import {SIZES} from '../../constants/theme';
import {useRide} from '../../contexts/RideContext';
import {t} from '../../i18n';
import {Columns} from '../Columns';
import {PillButton} from '../PillButton';
import {MileageTile} from './MileageTile';
import {
  ActualSpeedTile,
  KeySecondsTile,
  NextBreakTile,
  NextPossibleTile,
  SheetSpeedTile,
} from './ReadoutTiles';
import {RideNotices} from './RideNotices';
import {ZeroButton} from './ZeroButton';

/** The six tiles beside or below the status, and the two ride buttons. */
export const TileGrid = () => {
  const {recordCheck} = useRide();

  return (
    <>
      <Columns weights={[7, 3]} style={[styles.row, styles.mileageRow]}>
        <MileageTile />
        <KeySecondsTile />
      </Columns>
      <Columns style={styles.row}>
        <NextPossibleTile />
        <NextBreakTile />
      </Columns>
      <RideNotices style={styles.row}>
        <Columns style={styles.row}>
          <SheetSpeedTile />
          <ActualSpeedTile />
        </Columns>
      </RideNotices>
      <Columns weights={[3, 7]}>
        <ZeroButton />
        <PillButton
          label={t('dashboard.check')}
          isLarge
          onPress={recordCheck}
        />
      </Columns>
    </>
  );
};

const styles = StyleSheet.create({
  row: {flex: 1, gap: SIZES.tileGap},
  mileageRow: {flex: 1.3},
});
