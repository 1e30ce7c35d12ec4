import {RIDE_COLORS} from '../../constants/theme';
import {Typography} from '../Typography';

/** One line of dashboard text. The layout is fixed, so it does not scale. */
export const RideText = props => (
  <Typography
    allowFontScaling={false}
    numberOfLines={1}
    color={RIDE_COLORS.figure}
    {...props}
  />
);
