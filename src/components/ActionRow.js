import {StyleSheet, View} from 'react-native';
import {TouchTarget} from './TouchTarget';
import {Typography} from './Typography';

/** A pressable title and hint, between optional `leading` and `trailing` views. */
export const ActionRow = ({
  title,
  hint,
  leading,
  trailing,
  ...pressableProps
}) => (
  <TouchTarget
    aria-label={title}
    accessibilityHint={hint}
    style={styles.row}
    {...pressableProps}
  >
    {leading}
    <View style={styles.text}>
      <Typography variant="strong">{title}</Typography>
      <Typography variant="hint">{hint}</Typography>
    </View>
    <View aria-hidden style={styles.trailing}>
      {trailing}
    </View>
  </TouchTarget>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1, gap: 2},
  trailing: {pointerEvents: 'none'},
});
