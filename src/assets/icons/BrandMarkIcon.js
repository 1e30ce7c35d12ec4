import Svg, {Path} from 'react-native-svg';
import {BRAND_MARK_PATH, BRAND_MARK_SIZE} from './brandMark';

export const BrandMarkIcon = ({size, color}) => (
  <Svg
    width={size}
    height={size}
    viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}
  >
    <Path d={BRAND_MARK_PATH} fill={color} />
  </Svg>
);
