import {StyleSheet, View} from 'react-native';
import {COLORS} from '../constants/theme';
import {SurfaceCard} from './SurfaceCard';
import {Typography} from './Typography';

/** The label, box and error message around one input. */
export const FieldFrame = ({label, error, isFocused, children}) => (
  <View style={styles.field}>
    <Typography variant="label">{label}</Typography>
    <SurfaceCard
      style={[styles.box, isFocused && styles.focused, error && styles.invalid]}
    >
      {children}
    </SurfaceCard>
    {error && (
      <Typography variant="hint" color={COLORS.danger} role="alert">
        {error}
      </Typography>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: 6},
  box: {
    minHeight: 54,
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    borderWidth: 2,
    borderColor: COLORS.surface,
  },
  focused: {borderColor: COLORS.accent},
  invalid: {borderColor: COLORS.danger},
});
