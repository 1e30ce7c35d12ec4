import {StyleSheet, View} from 'react-native';
import {CautionIcon} from '../assets/icons/strokeIcons';
import {COLORS, RADII, RIDE_COLORS, SIZES} from '../constants/theme';
import {TouchTarget} from './TouchTarget';
import {Typography} from './Typography';

const TONES = {
  caution: {
    background: COLORS.cautionTint,
    text: COLORS.caution,
    action: COLORS.accent,
  },
  danger: {
    background: COLORS.dangerTint,
    text: COLORS.danger,
    action: COLORS.accent,
  },
  ride: {
    background: RIDE_COLORS.tile,
    text: RIDE_COLORS.figure,
    action: RIDE_COLORS.accent,
  },
};

/** @param {?{label: string, onPress: () => void}} action */
export const NoticeBanner = ({message, action, tone = 'caution'}) => {
  const colors = TONES[tone];
  const textProps = {variant: 'compact', allowFontScaling: tone !== 'ride'};

  return (
    <View
      role="alert"
      style={[styles.banner, {backgroundColor: colors.background}]}
    >
      {!action && <CautionIcon size={20} color={colors.text} />}
      <Typography {...textProps} color={colors.text} style={styles.message}>
        {message}
      </Typography>
      {action && (
        <TouchTarget
          aria-label={action.label}
          hitSlop={12}
          onPress={action.onPress}
          style={styles.action}
        >
          <Typography {...textProps} color={colors.action} isCentered>
            {action.label}
          </Typography>
        </TouchTarget>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
  },
  message: {flex: 1, paddingVertical: 7},
  action: {maxWidth: '40%', justifyContent: 'center'},
});
