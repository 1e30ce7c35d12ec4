import {StyleSheet, View} from 'react-native';
import {RADII, RIDE_COLORS} from '../../constants/theme';
import {FittedFigure} from './FittedFigure';
import {RideText} from './RideText';

export const FigureTile = ({
  label,
  hint,
  isAccessible = true,
  ...figureProps
}) => (
  <View accessible={isAccessible} style={styles.tile}>
    <View style={styles.heading}>
      <RideText variant="label" color={RIDE_COLORS.label} style={styles.label}>
        {label}
      </RideText>
      {hint && (
        <RideText variant="hint" color={RIDE_COLORS.label} style={styles.hint}>
          {hint}
        </RideText>
      )}
    </View>
    <FittedFigure {...figureProps} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: 5,
    paddingHorizontal: 11,
    paddingTop: 7,
    paddingBottom: 10,
    borderRadius: RADII.card,
    backgroundColor: RIDE_COLORS.tile,
  },
  heading: {flexDirection: 'row', justifyContent: 'space-between'},
  label: {letterSpacing: 0.3},
  hint: {fontSize: 12, lineHeight: 14},
});
