import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {CautionIcon} from '../assets/icons/strokeIcons';
import {IllustratedMessage} from '../components/IllustratedMessage';
import {PageScrollView} from '../components/Page';
import {PillButton} from '../components/PillButton';
import {COLORS} from '../constants/theme';
import {useServices} from '../contexts/ServicesContext';
import {useObservable} from '../hooks/useObservable';
import {t} from '../i18n';

export const CrashScreen = ({onRetry}) => {
  const isRiding = useObservable(
    useServices().rideController.activeRide,
    Boolean,
  );

  return (
    <SafeAreaView style={styles.screen}>
      <PageScrollView>
        <IllustratedMessage
          Icon={CautionIcon}
          title={t('crash.title')}
          message={t(isRiding ? 'crash.rideMessage' : 'crash.message')}
        >
          <PillButton
            label={t(isRiding ? 'crash.rideAction' : 'crash.action')}
            isLarge
            onPress={onRetry}
          />
        </IllustratedMessage>
      </PageScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.page},
});
