import Svg, {Path} from 'react-native-svg';
import {COLORS} from '../../constants/theme';

const createStrokeIcon =
  (pathData, strokeWidth = 2.2) =>
  ({size = 24, color = COLORS.ink}) =>
    (
      <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );

export const AddIcon = createStrokeIcon('M12 5v14M5 12h14');
export const BackIcon = createStrokeIcon('M15 5l-7 7 7 7');
export const ForwardIcon = createStrokeIcon('M9 5l7 7-7 7');
export const OverflowIcon = createStrokeIcon(
  'M5.5 12h.01M12 12h.01M18.5 12h.01',
  3.4,
);
export const BackspaceIcon = createStrokeIcon(
  'M9 5h12v14H9l-6-7zM12 9.5l5 5M17 9.5l-5 5',
  2,
);
export const CautionIcon = createStrokeIcon(
  'M12 3.5L2.5 20h19zM12 10v4M12 17h.01',
  2,
);
export const RouteSheetIcon = createStrokeIcon(
  'M7 3h10a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM9 8h6M9 12h6M9 16h3',
  2,
);
export const SlidersIcon = createStrokeIcon(
  'M3 7h3M12 7h9M3 17h9M18 17h3M6 7a3 3 0 1 0 6 0a3 3 0 1 0-6 0M12 17a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  2,
);
export const WheelSensorIcon = createStrokeIcon(
  'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0M10 12a2 2 0 1 0 4 0a2 2 0 1 0-4 0M12 3v7M12 14v7M4.2 7.5l6.1 3.5M13.7 13l6.1 3.5M4.2 16.5l6.1-3.5M13.7 11l6.1-3.5',
  1.7,
);
