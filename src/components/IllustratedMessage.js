import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../constants/theme';
import {Typography} from './Typography';

/** An empty, waiting or error state. `children` is what to do next. */
export const IllustratedMessage = ({Icon, title, message, children}) => (
  <View style={styles.container}>
    <View style={styles.badge}>
      <Icon size={56} color={COLORS.accent} />
    </View>
    <Typography variant="section" isCentered>
      {title}
    </Typography>
    <Typography variant="body" isCentered style={styles.message}>
      {message}
    </Typography>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    gap: 8,
    paddingVertical: 16,
    paddingHorizontal: 4,
    marginVertical: 'auto',
  },
  badge: {
    alignSelf: 'center',
    padding: 24,
    marginBottom: 8,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accentTint,
  },
  message: {marginBottom: 12},
});
