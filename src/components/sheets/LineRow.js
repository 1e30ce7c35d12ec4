import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../constants/theme';
import {t} from '../../i18n';
import {TouchTarget} from '../TouchTarget';
import {LineSummary} from './LineSummary';
import {SwipeToDelete} from './SwipeToDelete';

export const LineRow = memo(
  ({row, keyTime, isFirst, isLast, isSwipeable, onEdit, onDelete}) => {
    const Container = isSwipeable ? SwipeToDelete : View;
    const deleteLine = () => onDelete(row.line);

    return (
      <Container
        onDelete={deleteLine}
        style={[
          styles.row,
          isFirst && styles.first,
          isLast ? styles.last : styles.separated,
        ]}
      >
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
      </Container>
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
