import {useCallback} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {WheelSensorIcon} from '../../assets/icons/strokeIcons';
import {COLORS} from '../../constants/theme';
import {useMutations, useSettings} from '../../contexts/ServicesContext';
import {useSensorReading} from '../../hooks/useSensorReading';
import {t} from '../../i18n';
import {createWheelSource} from '../../mileage/wheel/wheelSource';
import {NO_VALUE} from '../../utils/format';
import {Columns} from '../Columns';
import {PillButton} from '../PillButton';
import {ProblemBanner} from '../ProblemBanner';
import {SurfaceCard} from '../SurfaceCard';
import {Typography} from '../Typography';

const LiveFigureCard = ({label, text, testID}) => (
  <SurfaceCard accessible style={styles.figureCard}>
    <Typography variant="label">{label}</Typography>
    <Typography
      variant="figure"
      numberOfLines={1}
      adjustsFontSizeToFit
      testID={testID}
    >
      {text}
    </Typography>
  </SurfaceCard>
);

export const PairedSensor = () => {
  const {updateSettings} = useMutations();
  const {source, sensorId, sensorName, wheelCircMm, calibrationPct} =
    useSettings();

  const createReader = useCallback(
    options =>
      createWheelSource({
        ...options,
        settings: {sensorId, wheelCircMm, calibrationPct},
        checkpoint: null,
        onSample: options.onChange,
      }),
    [sensorId, wheelCircMm, calibrationPct],
  );
  const {hasSignal, problem, revolutionCount, speedMph} =
    useSensorReading(createReader).reading ?? {};
  const stateWithoutSignal = problem ? 'notConnected' : 'connecting';
  const state = hasSignal ? 'paired' : stateWithoutSignal;

  return (
    <>
      <SurfaceCard style={styles.sensorCard}>
        <WheelSensorIcon size={40} color={COLORS.accent} />
        <View style={styles.description}>
          <Typography variant="section">
            {sensorName ?? t('pairing.unnamed')}
          </Typography>
          <Typography
            variant="compact"
            color={hasSignal ? COLORS.success : COLORS.muted}
          >
            {t(`pairing.${state}`)}
          </Typography>
        </View>
        {state === 'connecting' && (
          <ActivityIndicator aria-hidden color={COLORS.accent} />
        )}
      </SurfaceCard>
      {problem && <ProblemBanner problem={problem} />}
      <Columns>
        <LiveFigureCard
          label={t('pairing.revolutions')}
          text={hasSignal ? revolutionCount : NO_VALUE}
          testID="revolutions"
        />
        <LiveFigureCard
          label={t('pairing.speed')}
          text={hasSignal ? speedMph.toFixed(1) : NO_VALUE}
          testID="wheel-speed"
        />
      </Columns>
      {!problem && (
        <Typography variant="body">
          {t(hasSignal ? 'pairing.pairedHint' : 'pairing.scanningHint')}
        </Typography>
      )}
      <View style={styles.actions}>
        {source !== 'sensor' && (
          <PillButton
            label={t('pairing.useSensor')}
            onPress={() => updateSettings({source: 'sensor'})}
          />
        )}
        <PillButton
          label={t('pairing.forget')}
          variant="danger"
          onPress={() =>
            updateSettings({source: 'gps', sensorId: null, sensorName: null})
          }
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  sensorCard: {flexDirection: 'row', alignItems: 'center'},
  description: {flex: 1},
  figureCard: {gap: 0, paddingBottom: 8},
  actions: {gap: 12, marginTop: 'auto'},
});
