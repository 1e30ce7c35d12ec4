import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../constants/theme';
import {t} from '../../i18n';
import {TouchTarget} from '../TouchTarget';
import {LineSummary} from './LineSummary';
import {SwipeToDelete} from './SwipeToDelete';

export const LineRow = memo(
  ({row, keyTime, isFirst, isLast, isSwipeable, onEdit, onDelete}) => {
    const deleteLine = () => onDelete(row.line);

    const content = (
      <TouchTarget
        testID="line-row"
        accessibilityActions={[
          {name: 'delete', label: t('sheetEditor.deleteLine')},
        ]}
        onAccessibilityAction={deleteLine}
        onPress={() => onEdit(row.line)}
      >
        <LineSummary row={row} keyTime={keyTime} />
      </TouchTarget>
    );

    return (
      <View
        style={[
          styles.row,
          isFirst && styles.first,
          isLast ? styles.last : styles.separated,
        ]}
      >
        {isSwipeable ? (
          <SwipeToDelete onDelete={deleteLine}>{content}</SwipeToDelete>
        ) : (
          content
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {overflow: 'hidden'},
  first: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  separated: {marginBottom: 1},
});
