import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {COLORS, RADII} from '../../constants/theme';
import {TouchTarget} from '../TouchTarget';
import {Typography} from '../Typography';
import {LineSummary} from './LineSummary';

const DELETE_THRESHOLD = 90;

export const LineRow = memo(
  ({row, keyTime, isFirst, isLast, onEdit, onDelete}) => {
    const {t} = useTranslation();
    const deleteLabel = t('sheetEditor.deleteLine');
    const deleteLine = () => onDelete(row.line);

    const renderDeleteAction = () => (
      <View aria-hidden style={styles.deleteAction}>
        <Typography variant="strong" color={COLORS.onAccent}>
          {deleteLabel}
        </Typography>
      </View>
    );

    return (
      <Swipeable
        // Without a key the list would reuse an open swipeable for another line.
        key={row.line.id}
        containerStyle={[
          isFirst && styles.first,
          isLast ? styles.last : styles.separated,
        ]}
        renderRightActions={renderDeleteAction}
        rightThreshold={DELETE_THRESHOLD}
        onSwipeableWillOpen={deleteLine}
      >
        <TouchTarget
          testID="line-row"
          accessibilityActions={[{name: 'delete', label: deleteLabel}]}
          onAccessibilityAction={deleteLine}
          onPress={() => onEdit(row.line)}
        >
          <LineSummary row={row} keyTime={keyTime} />
        </TouchTarget>
      </Swipeable>
    );
  },
);

const styles = StyleSheet.create({
  first: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  separated: {marginBottom: 1},
  deleteAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 20,
    backgroundColor: COLORS.danger,
  },
});
