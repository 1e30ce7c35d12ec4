import {StyleSheet, View} from 'react-native';
import {useIsInitialRender} from '../../hooks/useIsInitialRender';
import {t} from '../../i18n';
import {PageList} from '../PageList';
import {Typography} from '../Typography';
import {LineRow} from './LineRow';

// No more rows fit under the header, so the rest can mount after the screen shows.
const INITIAL_ROW_COUNT = 5;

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
  const isInitialRender = useIsInitialRender();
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
        <LineRow
          row={row}
          isFirst={isFirst}
          isLast={isLast}
          isSwipeable={!isInitialRender}
          {...rowProps}
        />
      </>
    );
  };

  return (
    <PageList
      ref={ref}
      data={isInitialRender ? rows.slice(0, INITIAL_ROW_COUNT) : rows}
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
