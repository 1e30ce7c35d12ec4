import {StyleSheet, View} from 'react-native';
import {RIDE_COLORS} from '../../constants/theme';
import {useReadout} from '../../contexts/RideContext';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {RideText} from './RideText';

// Metrics of Barlow Condensed ExtraBold with tabular digits, in em.
const DIGIT_WIDTH = 0.52;
const SEPARATOR_WIDTH = 0.3;
const DIGIT_HEIGHT = 0.72;
const LINE_HEIGHT = 1.2;
const DIGIT_CENTER = 0.65;

const UNIT_CHARACTER_WIDTH = 10;
// Glyph widths are rounded to pixels, and an exact fit would be truncated.
const ROUNDING_MARGIN = 4;

const estimateEmWidth = text =>
  [...text].reduce(
    (sum, character) =>
      sum + ('.:'.includes(character) ? SEPARATOR_WIDTH : DIGIT_WIDTH),
    0,
  );

/**
 * Shows `selectText(readout)` as large as its box allows, and renders only when
 * that text changes. The size is constant up to the width of `template`.
 */
export const FittedFigure = ({
  selectText,
  template,
  unit = '',
  color = RIDE_COLORS.figure,
  textAlign = 'right',
  testID,
}) => {
  const text = useReadout(selectText);
  const [{width, height}, handleLayout] = useLayoutSize();
  const emWidth = Math.max(estimateEmWidth(text), estimateEmWidth(template));
  const unitWidth = unit.length * UNIT_CHARACTER_WIDTH;
  const fontSize = Math.max(
    1,
    Math.floor(
      Math.min(
        (width - unitWidth - ROUNDING_MARGIN) / emWidth,
        height / DIGIT_HEIGHT,
      ),
    ),
  );

  // The line box is taller than the digits and overhangs this view. A smaller
  // lineHeight would clip the digits on iOS.
  const figureStyle = {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    top: height / 2 - fontSize * DIGIT_CENTER,
    right: unitWidth,
    textAlign,
  };
  const unitStyle = {bottom: (height - fontSize * DIGIT_HEIGHT) / 2};

  return (
    <View onLayout={handleLayout} style={styles.box}>
      <RideText
        variant="figure"
        color={color}
        testID={testID}
        style={[styles.figure, figureStyle]}
      >
        {text}
      </RideText>
      {unit !== '' && (
        <RideText
          variant="hint"
          color={RIDE_COLORS.label}
          style={[styles.unit, unitStyle]}
        >
          {unit}
        </RideText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {flex: 1, pointerEvents: 'none'},
  figure: {position: 'absolute', left: 0, includeFontPadding: false},
  unit: {position: 'absolute', right: 0, marginBottom: -3},
});
