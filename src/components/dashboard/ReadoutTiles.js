import {useReadout} from '../../contexts/RideContext';
import {t} from '../../i18n';
import {padTwoDigits} from '../../utils/dates';
import {NO_VALUE, formatMileage} from '../../utils/format';
import {FigureTile} from './FigureTile';

const selectKeySeconds = ({keySeconds}) => padTwoDigits(keySeconds);

const selectNextPossible = ({nextPossible}) =>
  nextPossible === null ? NO_VALUE : formatMileage(nextPossible);

const selectNextBreak = ({nextBreak}) =>
  nextBreak ? formatMileage(nextBreak.atMileage) : NO_VALUE;

const selectSheetSpeed = ({sheetMph}) => String(sheetMph);

const selectActualSpeed = ({signal, speedMph}) =>
  signal === 'none' ? NO_VALUE : String(Math.round(speedMph));

export const KeySecondsTile = () => (
  <FigureTile
    label={t('dashboard.keySeconds')}
    selectText={selectKeySeconds}
    template="00"
    testID="key-seconds"
  />
);

export const NextPossibleTile = () => (
  <FigureTile
    label={t('dashboard.nextPossible')}
    selectText={selectNextPossible}
    template="000.00"
    testID="next-possible"
  />
);

export const NextBreakTile = () => {
  const type = useReadout(({nextBreak}) => nextBreak?.type ?? 'reset');
  const label = t('dashboard.nextBreak', {type: t(`lineTypes.${type}`)});
  return (
    <FigureTile
      label={label}
      selectText={selectNextBreak}
      template="000.00"
      testID="next-break"
    />
  );
};

export const SheetSpeedTile = () => (
  <FigureTile
    label={t('dashboard.sheetSpeed')}
    selectText={selectSheetSpeed}
    template="000"
    unit={t('units.mph')}
    testID="sheet-speed"
  />
);

export const ActualSpeedTile = () => (
  <FigureTile
    label={t('dashboard.actualSpeed')}
    selectText={selectActualSpeed}
    template="000"
    unit={t('units.mph')}
    testID="actual-speed"
  />
);
