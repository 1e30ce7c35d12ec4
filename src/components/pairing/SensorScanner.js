import {ActivityIndicator} from 'react-native';
import {WheelSensorIcon} from '../../assets/icons/strokeIcons';
import {COLORS} from '../../constants/theme';
import {useMutations} from '../../contexts/ServicesContext';
import {useSensorReading} from '../../hooks/useSensorReading';
import {t} from '../../i18n';
import {createSensorScan} from '../../mileage/wheel/sensorScan';
import {IllustratedMessage} from '../IllustratedMessage';
import {ProblemBanner} from '../ProblemBanner';
import {Typography} from '../Typography';
import {SensorRow} from './SensorRow';

export const SensorScanner = () => {
  const {updateSettings} = useMutations();
  const {reading, restart} = useSensorReading(createSensorScan);
  const {sensors = [], problem, hasTimedOut} = reading ?? {};
  const spinner = (
    <ActivityIndicator
      aria-label={t('pairing.scanning')}
      color={COLORS.accent}
    />
  );

  if (problem) {
    return (
      <IllustratedMessage
        Icon={WheelSensorIcon}
        title={t('pairing.unavailable')}
        message={t('pairing.unavailableHint')}
      >
        <ProblemBanner
          problem={problem}
          fallbackAction={{label: t('problemActions.retry'), onPress: restart}}
        />
      </IllustratedMessage>
    );
  }

  if (sensors.length === 0) {
    const state = hasTimedOut ? 'nothingFound' : 'scanning';
    return (
      <IllustratedMessage
        Icon={WheelSensorIcon}
        title={t(`pairing.${state}`)}
        message={t(`pairing.${state}Hint`)}
      >
        {spinner}
      </IllustratedMessage>
    );
  }

  return (
    <>
      <Typography variant="label">{t('pairing.found')}</Typography>
      {sensors.map(sensor => (
        <SensorRow
          key={sensor.id}
          sensor={sensor}
          onPress={() =>
            updateSettings({sensorId: sensor.id, sensorName: sensor.name})
          }
        />
      ))}
      {spinner}
    </>
  );
};
