import Slider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';
import {COLORS, SIZES} from '../../constants/theme';
import {useDevices} from '../../contexts/DevicesContext';
import {useMutations, useSettings} from '../../contexts/ServicesContext';
import {t} from '../../i18n';
import {roundToHundredths} from '../../utils/numbers';
import {Columns} from '../Columns';
import {PillButton} from '../PillButton';
import {SurfaceCard} from '../SurfaceCard';
import {SwitchRow} from '../SwitchRow';
import {Typography} from '../Typography';
import {SettingsSection} from './SettingsSection';

export const BeepSection = () => {
  const {sound} = useDevices();
  const settings = useSettings();
  const {updateSettings} = useMutations();

  return (
    <SettingsSection title={t('settings.beeps')}>
      <SurfaceCard>
        {['beepEarly', 'beepOnTime'].map(name => (
          <SwitchRow
            key={name}
            title={t(`settings.${name}`)}
            hint={t(`settings.${name}Hint`)}
            value={settings[name]}
            onChange={isOn => updateSettings({[name]: isOn})}
          />
        ))}
        <View style={styles.volume}>
          <Typography variant="strong">{t('settings.volume')}</Typography>
          <Slider
            accessibilityLabel={t('settings.volume')}
            value={settings.beepVolume}
            step={0.05}
            minimumTrackTintColor={COLORS.accent}
            maximumTrackTintColor={COLORS.switchTrack}
            thumbTintColor={COLORS.accent}
            onValueChange={volume =>
              updateSettings({beepVolume: roundToHundredths(volume)})
            }
            style={styles.slider}
          />
          <Typography variant="strong" style={styles.percent}>
            {t('settings.volumePercent', {
              percent: Math.round(settings.beepVolume * 100),
            })}
          </Typography>
        </View>
        <Columns>
          {['early', 'onTime'].map(cue => (
            <PillButton
              key={cue}
              label={t(`settings.testCue.${cue}`)}
              variant="tinted"
              onPress={() => sound.playTestCue(cue, settings.beepVolume)}
            />
          ))}
        </Columns>
      </SurfaceCard>
    </SettingsSection>
  );
};

const styles = StyleSheet.create({
  volume: {flexDirection: 'row', alignItems: 'center', gap: 12},
  slider: {flex: 1, height: SIZES.touchTarget},
  percent: {minWidth: 42, textAlign: 'right', fontVariant: ['tabular-nums']},
});
