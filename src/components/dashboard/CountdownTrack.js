import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {RIDE_COLORS} from '../../constants/theme';

const STROKE_WIDTH = 10;

/** A stadium outline, or a circle if square, filled clockwise from the top. */
export const CountdownTrack = ({width, height, fraction}) => {
  const top = STROKE_WIDTH / 2;
  const radius = height / 2 - top;
  const straightLength = width - height;
  const perimeter = 2 * (Math.PI * radius + straightLength);
  const arc = `a${radius} ${radius} 0 0 1 0`;
  const pathProps = {
    d: [
      `M${width / 2} ${top}`,
      `h${straightLength / 2} ${arc} ${2 * radius}`,
      `h${-straightLength} ${arc} ${-2 * radius}z`,
    ].join(' '),
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <Svg width={width} height={height} style={styles.track}>
      <Path {...pathProps} stroke={RIDE_COLORS.control} />
      <Path
        {...pathProps}
        stroke={RIDE_COLORS.accent}
        strokeLinecap="round"
        strokeDasharray={[perimeter * fraction, perimeter]}
      />
    </Svg>
  );
};

const styles = StyleSheet.create({
  track: {position: 'absolute', top: 0, left: 0},
});
