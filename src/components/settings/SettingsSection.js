import {StyleSheet, View} from 'react-native';
import {Typography} from '../Typography';

export const SettingsSection = ({title, children}) => (
  <View style={styles.section}>
    <Typography variant="section" role="heading">
      {title}
    </Typography>
    {children}
  </View>
);

const styles = StyleSheet.create({section: {gap: 10, marginBottom: 14}});
