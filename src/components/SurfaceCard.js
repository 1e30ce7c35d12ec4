import {StyleSheet, View} from 'react-native';
import {COLORS, RADII, SHADOWS} from '../constants/theme';

export const SurfaceCard = ({style, ...viewProps}) => (
  <View style={[styles.card, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
});
