import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReadout, useRide} from '../../contexts/RideContext';
import {useHoldHandlers} from '../../hooks/useHoldHandlers';
import {t} from '../../i18n';
import {formatMileage} from '../../utils/format';
import {TouchTarget} from '../TouchTarget';
import {FigureTile} from './FigureTile';
import {MileageKeypadModal} from './MileageKeypadModal';

const HOLD_MS = 500;
const LABEL = t('dashboard.mileage');

const ACCESSIBILITY_ACTIONS = ['increment', 'decrement', 'activate'].map(
  name => ({
    name,
    label: t(`dashboard.mileageActions.${name}`),
  }),
);

const selectMileage = ({mileage}) => formatMileage(mileage);

/** Opens the keypad on a long press, and gives screen readers the swipes. */
const MileageControl = ({onOpenKeypad, children}) => {
  const {swipeMileage} = useRide();
  const mileageText = useReadout(selectMileage);
  const holdHandlers = useHoldHandlers(HOLD_MS, onOpenKeypad);
  const actionHandlers = {
    increment: () => swipeMileage(1),
    decrement: () => swipeMileage(-1),
    activate: onOpenKeypad,
  };

  return (
    <TouchTarget
      // iOS gives role="slider" no adjustable trait.
      accessibilityRole="adjustable"
      aria-label={LABEL}
      aria-valuetext={mileageText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event =>
        actionHandlers[event.nativeEvent.actionName]()
      }
      {...holdHandlers}
      style={styles.tile}
    >
      {children}
    </TouchTarget>
  );
};

export const MileageTile = () => {
  const {loops} = useRide();
  const loop = useReadout(readout => readout.loop);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const label =
    loops.length > 1 ? t('dashboard.loopMileage', {number: loop + 1}) : LABEL;

  return (
    <>
      <MileageControl onOpenKeypad={() => setIsKeypadOpen(true)}>
        <FigureTile
          label={label}
          hint={t('dashboard.typeMileageHint')}
          selectText={selectMileage}
          template="000.00"
          isAccessible={false}
          testID="mileage"
        />
      </MileageControl>
      <MileageKeypadModal
        isVisible={isKeypadOpen}
        onClose={() => setIsKeypadOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({tile: {flex: 1}});
