import {StatusBar, StyleSheet, View} from 'react-native';
import {LAUNCH_MARK_SIZE} from '../assets/icons/brandMark';
import {BrandMarkIcon} from '../assets/icons/BrandMarkIcon';
import {FlagBanner} from '../components/FlagBanner';
import {COLORS, SIZES} from '../constants/theme';
import {useServices} from '../contexts/ServicesContext';
import {t} from '../i18n';

/** Continues the native launch screen until storage has been read. */
export const LaunchScreen = () => {
  const {hasStorageFailure} = useServices();

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <BrandMarkIcon size={LAUNCH_MARK_SIZE} color={COLORS.onAccent} />
      <FlagBanner
        flag={hasStorageFailure}
        message={t('storage.readFailed')}
        style={styles.banner}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.accent,
  },
  banner: {alignSelf: 'stretch', margin: SIZES.gutter},
});
