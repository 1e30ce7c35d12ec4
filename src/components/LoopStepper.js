import {StyleSheet, View} from 'react-native';
import {BackIcon, ForwardIcon} from '../assets/icons/strokeIcons';
import {COLORS, RIDE_COLORS} from '../constants/theme';
import {t} from '../i18n';
import {RoundButton} from './RoundButton';
import {Typography} from './Typography';

const LIGHT_COLORS = {color: COLORS.ink, backgroundColor: COLORS.track};
const DARK_COLORS = {
  color: RIDE_COLORS.figure,
  backgroundColor: RIDE_COLORS.control,
};

export const LoopStepper = ({loop, loopCount, isDark, onChange}) => {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  return (
    loopCount > 1 && (
      <View style={styles.row}>
        <RoundButton
          {...colors}
          Icon={BackIcon}
          label={t('common.previousLoop')}
          disabled={loop === 0}
          onPress={() => onChange(loop - 1)}
        />
        <Typography variant="section" color={colors.color}>
          {t('common.loop', {number: loop + 1})}
        </Typography>
        <RoundButton
          {...colors}
          Icon={ForwardIcon}
          label={t('common.nextLoop')}
          disabled={loop === loopCount - 1}
          onPress={() => onChange(loop + 1)}
        />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
  },
});
