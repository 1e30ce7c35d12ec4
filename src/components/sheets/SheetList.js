import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useDevices} from '../../contexts/DevicesContext';
import {t} from '../../i18n';
import {partitionSheets} from '../../sheets/sheets';
import {formatIsoDate} from '../../utils/dates';
import {PageList} from '../PageList';
import {Typography} from '../Typography';
import {SheetCard} from './SheetCard';

/** Lists upcoming events first, then past ones under their own heading. */
export const SheetList = ({sheets, header, ...cardProps}) => {
  const {clock} = useDevices();
  const today = formatIsoDate(new Date(clock.now()));
  const {upcoming, past} = useMemo(
    () => partitionSheets(sheets, today),
    [sheets, today],
  );

  const renderSheet = ({item: sheet}) => (
    <>
      {sheet === past[0] && (
        <Typography variant="label" role="heading" style={styles.heading}>
          {t('sheets.past')}
        </Typography>
      )}
      <SheetCard
        sheet={sheet}
        isNextEvent={sheet === upcoming[0]}
        {...cardProps}
      />
    </>
  );

  return (
    <PageList
      data={[...upcoming, ...past]}
      keyExtractor={sheet => sheet.id}
      renderItem={renderSheet}
      ListHeaderComponent={header}
    />
  );
};

const styles = StyleSheet.create({
  heading: {paddingVertical: 12},
});
