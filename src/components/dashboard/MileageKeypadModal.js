import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {RANGES} from '../../constants/limits';
import {RIDE_COLORS} from '../../constants/theme';
import {useReadout, useRide} from '../../contexts/RideContext';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {t, translateError} from '../../i18n';
import {formatMileage} from '../../utils/format';
import {parseNumber} from '../../utils/parseNumber';
import {BottomModal} from '../BottomModal';
import {Columns} from '../Columns';
import {LoopStepper} from '../LoopStepper';
import {PillButton} from '../PillButton';
import {NumericKeypad} from './NumericKeypad';
import {RideText} from './RideText';

const MAX_TEXT_LENGTH = 7;

const parseLoopMileage = (text, {endMileage}) => {
  const result = parseNumber(text, RANGES.mileage);
  return result.value > (endMileage ?? Infinity)
    ? {error: {code: 'beyondLoopEnd', mileage: endMileage}}
    : result;
};

const MileageEntry = ({onClose}) => {
  const isLandscape = useIsLandscape();
  const {loops, setMileage} = useRide();
  const currentMileage = useReadout(({mileage}) => formatMileage(mileage));
  const [loop, setLoop] = useState(useReadout(readout => readout.loop));
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {value, error} = parseLoopMileage(text, loops[loop]);
  const errorMessage = isSubmitted ? translateError(error) : null;

  const submitMileage = () => {
    setIsSubmitted(true);
    if (!error) {
      setMileage(value, loop);
      onClose();
    }
  };

  const display = (
    <View>
      <RideText
        variant="compact"
        role={errorMessage ? 'alert' : 'heading'}
        color={errorMessage ? RIDE_COLORS.warning : RIDE_COLORS.label}
        isCentered
      >
        {errorMessage ?? t('dashboard.typeMileage')}
      </RideText>
      <RideText
        variant="figure"
        color={text ? RIDE_COLORS.figure : RIDE_COLORS.label}
        isCentered
      >
        {text || currentMileage}
      </RideText>
      <LoopStepper
        loop={loop}
        loopCount={loops.length}
        isDark
        onChange={setLoop}
      />
    </View>
  );
  const keypad = (
    <NumericKeypad
      text={text}
      maxLength={MAX_TEXT_LENGTH}
      onChangeText={setText}
    />
  );
  const buttons = (
    <Columns weights={[2, 3]}>
      <PillButton
        label={t('common.cancel')}
        variant="dark"
        isLarge
        onPress={onClose}
      />
      <PillButton
        label={t('dashboard.setMileage')}
        isLarge
        onPress={submitMileage}
      />
    </Columns>
  );

  return isLandscape ? (
    <Columns>
      <View style={styles.landscapeColumn}>
        {display}
        {buttons}
      </View>
      {keypad}
    </Columns>
  ) : (
    <>
      {display}
      {keypad}
      {buttons}
    </>
  );
};

export const MileageKeypadModal = ({isVisible, onClose}) => (
  <BottomModal isVisible={isVisible} isDark isWide onClose={onClose}>
    <MileageEntry onClose={onClose} />
  </BottomModal>
);

const styles = StyleSheet.create({
  landscapeColumn: {flex: 1, justifyContent: 'space-between', paddingTop: 16},
});
