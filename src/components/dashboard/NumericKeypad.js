import {StyleSheet, View} from 'react-native';
import {BackspaceIcon} from '../../assets/icons/strokeIcons';
import {RADII, RIDE_COLORS, SIZES} from '../../constants/theme';
import {t} from '../../i18n';
import {TouchTarget} from '../TouchTarget';
import {RideText} from './RideText';

const BACKSPACE = 'backspace';
const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE],
];

/** Keys large enough for gloves, which the system keyboard's are not. */
export const NumericKeypad = ({text, maxLength, onChangeText}) => {
  const keyLabels = {
    '.': t('dashboard.decimalPoint'),
    [BACKSPACE]: t('dashboard.backspace'),
  };

  const pressKey = key =>
    onChangeText(
      key === BACKSPACE ? text.slice(0, -1) : (text + key).slice(0, maxLength),
    );

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map(keys => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(key => (
            <TouchTarget
              key={key}
              aria-label={keyLabels[key] ?? key}
              onPress={() => pressKey(key)}
              style={styles.key}
            >
              {key === BACKSPACE ? (
                <BackspaceIcon size={32} color={RIDE_COLORS.figure} />
              ) : (
                <RideText variant="title">{key}</RideText>
              )}
            </TouchTarget>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  keypad: {gap: SIZES.tileGap},
  row: {flexDirection: 'row', gap: SIZES.tileGap},
  key: {
    flex: 1,
    height: SIZES.gloveTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: RIDE_COLORS.control,
  },
});
