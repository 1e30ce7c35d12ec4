import {useEffect, useState} from 'react';
import {BackHandler} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {t} from '../../i18n';
import {ConfirmationModal} from '../ConfirmationModal';
import {TopBarChip} from './TopBarChip';

/** Ends the ride after a confirmation, which Android's back button also opens. */
export const EndRideButton = () => {
  const {rideController} = useServices();
  const [isAsking, setIsAsking] = useState(false);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        setIsAsking(true);
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return (
    <>
      <TopBarChip
        label={t('dashboard.end')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmationModal
        isVisible={isAsking}
        isDark
        title={t('dashboard.endTitle')}
        message={t('dashboard.endMessage')}
        confirmLabel={t('dashboard.end')}
        onConfirm={rideController.endRide}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
};
