import {useNavigation} from '@react-navigation/native';
import {ForwardIcon, WheelSensorIcon} from '../../assets/icons/strokeIcons';
import {ROUTES} from '../../constants/routes';
import {COLORS} from '../../constants/theme';
import {useMutations, useSettings} from '../../contexts/ServicesContext';
import {t} from '../../i18n';
import {ActionRow} from '../ActionRow';
import {Columns} from '../Columns';
import {NoticeBanner} from '../NoticeBanner';
import {SegmentPicker} from '../SegmentPicker';
import {SurfaceCard} from '../SurfaceCard';
import {Typography} from '../Typography';
import {NumberSetting} from './NumberSetting';
import {SettingsSection} from './SettingsSection';

export const SourceSection = () => {
  const navigation = useNavigation();
  const {source, sensorId, sensorName} = useSettings();
  const {updateSettings} = useMutations();

  return (
    <SettingsSection title={t('settings.source')}>
      <SegmentPicker
        label={t('settings.source')}
        options={['gps', 'sensor']}
        value={source}
        getOptionLabel={option => t(`settings.sources.${option}`)}
        onChange={option => updateSettings({source: option})}
      />
      {source === 'sensor' && !sensorId ? (
        <NoticeBanner message={t('problems.sensorUnpaired')} />
      ) : (
        <Typography variant="hint">
          {t(`settings.sourceHints.${source}`)}
        </Typography>
      )}
      <SurfaceCard>
        <ActionRow
          title={t('settings.sensor')}
          hint={
            sensorId
              ? t('settings.pairedSensor', {
                  name: sensorName ?? t('pairing.unnamed'),
                })
              : t('settings.noSensor')
          }
          leading={<WheelSensorIcon size={32} color={COLORS.accent} />}
          trailing={<ForwardIcon size={20} color={COLORS.muted} />}
          onPress={() => navigation.navigate(ROUTES.sensorPairing)}
        />
      </SurfaceCard>
      <Columns>
        <NumberSetting name="wheelCircMm" unit="millimeters" />
        <NumberSetting name="calibrationPct" unit="percent" />
      </Columns>
      <Typography variant="hint">{t('settings.wheelHint')}</Typography>
    </SettingsSection>
  );
};
