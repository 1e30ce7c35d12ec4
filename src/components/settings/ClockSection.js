import {useMutations} from '../../contexts/ServicesContext';
import {useClockNow} from '../../hooks/useClockNow';
import {t} from '../../i18n';
import {formatClockTime} from '../../utils/format';
import {PillButton} from '../PillButton';
import {SurfaceCard} from '../SurfaceCard';
import {Typography} from '../Typography';
import {NumberSetting} from './NumberSetting';
import {SettingsSection} from './SettingsSection';

const LiveClock = () => (
  <Typography variant="figure" role="timer" isCentered testID="clock">
    {formatClockTime(useClockNow())}
  </Typography>
);

export const ClockSection = () => {
  const {syncClock} = useMutations();

  return (
    <SettingsSection title={t('settings.clock')}>
      <SurfaceCard>
        <LiveClock />
        <PillButton label={t('settings.sync')} onPress={syncClock} />
        <Typography variant="hint" isCentered>
          {t('settings.syncHint')}
        </Typography>
      </SurfaceCard>
      <NumberSetting name="clockOffsetSec" unit="seconds" />
    </SettingsSection>
  );
};
