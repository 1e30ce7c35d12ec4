import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {PageList} from '../PageList';
import {Typography} from '../Typography';
import {LineRow} from './LineRow';

const GroupHeading = ({title, columnLabel}) => (
  <View style={styles.heading}>
    <Typography variant="section" role="heading">
      {title}
    </Typography>
    <Typography variant="label">{columnLabel}</Typography>
  </View>
);

const EmptyLineList = () => (
  <>
    <GroupHeading title={t('sheetEditor.lines')} />
    <Typography variant="body">{t('sheetEditor.noLines')}</Typography>
  </>
);

/** The rows of proofreadLines under `header`, grouped by loop. */
export const LineList = ({ref, header, rows, ...rowProps}) => {
  const hasLoops = rows.some(({line}) => line.type === 'newLoop');

  const renderRow = ({item: row, index}) => {
    const {loop} = row.line;
    const isFirst = rows[index - 1]?.line.loop !== loop;
    const isLast = rows[index + 1]?.line.loop !== loop;
    return (
      <>
        {isFirst && (
          <GroupHeading
            title={
              hasLoops
                ? t('common.loop', {number: loop + 1})
                : t('sheetEditor.lines')
            }
            columnLabel={t('sheetEditor.due')}
          />
        )}
        <LineRow row={row} isFirst={isFirst} isLast={isLast} {...rowProps} />
      </>
    );
  };

  return (
    <PageList
      ref={ref}
      data={rows}
      keyExtractor={row => row.line.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={EmptyLineList}
    />
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingTop: 20,
    paddingRight: 12,
    paddingBottom: 8,
  },
});
