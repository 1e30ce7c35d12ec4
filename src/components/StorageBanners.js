import {StyleSheet} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import {t} from '../i18n';
import {FlagBanner} from './FlagBanner';

/** Reports what could not be saved, read or resumed. */
export const StorageBanners = () => {
  const {hasStorageFailure, records, rideController} = useServices();
  const dismissibleFlags = {
    sheetsDamaged: records.sheets.wasDamaged,
    settingsDamaged: records.settings.wasDamaged,
    resumeFailed: rideController.hasResumeFailed,
  };

  return (
    <>
      <FlagBanner
        flag={hasStorageFailure}
        message={t('storage.writeFailed')}
        tone="danger"
        style={styles.banner}
      />
      {Object.entries(dismissibleFlags).map(([key, flag]) => (
        <FlagBanner
          key={key}
          flag={flag}
          message={t(`storage.${key}`)}
          isDismissible
          style={styles.banner}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({banner: {marginBottom: 12}});
