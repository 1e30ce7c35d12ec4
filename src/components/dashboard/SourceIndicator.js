import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, STATUS_COLORS} from '../../constants/theme';
import {useReadout} from '../../contexts/RideContext';
import {useMutations, useSettings} from '../../contexts/ServicesContext';
import {t} from '../../i18n';
import {ConfirmationModal} from '../ConfirmationModal';
import {TopBarChip} from './TopBarChip';

/** Shows the signal. With a paired sensor, a tap offers the other source. */
export const SourceIndicator = () => {
  const signal = useReadout(readout => readout.signal);
  const {source, sensorId} = useSettings();
  const {updateSettings} = useMutations();
  const [isAsking, setIsAsking] = useState(false);
  const otherSource = source === 'gps' ? 'sensor' : 'gps';
  const label = t(`dashboard.signal.${signal}`);

  return (
    <>
      <TopBarChip
        label={label}
        aria-label={t('dashboard.signalLabel', {signal: label})}
        isInverted={signal === 'none'}
        disabled={!sensorId}
        onPress={() => setIsAsking(true)}
      >
        {signal !== 'none' && <View style={styles.dot} />}
      </TopBarChip>
      <ConfirmationModal
        isVisible={isAsking}
        isDark
        title={t(`dashboard.switchTitle.${otherSource}`)}
        message={t('dashboard.switchMessage')}
        confirmLabel={t('dashboard.switchConfirm')}
        onConfirm={() => updateSettings({source: otherSource})}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: STATUS_COLORS.onTime,
  },
});
