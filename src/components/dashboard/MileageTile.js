import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReadout, useRide} from '../../contexts/RideContext';
import {t} from '../../i18n';
import {formatMileage} from '../../utils/format';
import {TouchTarget} from '../TouchTarget';
import {FigureTile} from './FigureTile';
import {MileageKeypadModal} from './MileageKeypadModal';

const MileageControl = ({onOpenKeypad}) => {
  const {loops, swipeMileage} = useRide();
  const text = useReadout(({mileage}) => formatMileage(mileage));
  const loop = useReadout(readout => readout.loop);
  const label =
    loops.length > 1
      ? t('dashboard.loopMileage', {number: loop + 1})
      : t('dashboard.mileage');

  const actionHandlers = {
    increment: () => swipeMileage(1),
    decrement: () => swipeMileage(-1),
    activate: onOpenKeypad,
  };

  return (
    <TouchTarget
      role="slider"
      aria-label={t('dashboard.mileage')}
      aria-valuetext={text}
      accessibilityActions={Object.keys(actionHandlers).map(name => ({
        name,
        label: t(`dashboard.mileageActions.${name}`),
      }))}
      onAccessibilityAction={event =>
        actionHandlers[event.nativeEvent.actionName]()
      }
      onLongPress={onOpenKeypad}
      style={styles.tile}
    >
      <FigureTile
        label={label}
        hint={t('dashboard.typeMileageHint')}
        text={text}
        template="000.00"
        isAccessible={false}
        testID="mileage"
      />
    </TouchTarget>
  );
};

export const MileageTile = () => {
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  return (
    <>
      <MileageControl onOpenKeypad={() => setIsKeypadOpen(true)} />
      <MileageKeypadModal
        isVisible={isKeypadOpen}
        onClose={() => setIsKeypadOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({tile: {flex: 1}});
