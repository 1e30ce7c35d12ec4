import {useReadout} from '../../contexts/RideContext';
import {t} from '../../i18n';
import {padTwoDigits} from '../../utils/dates';
import {NO_VALUE, formatMileage} from '../../utils/format';
import {FigureTile} from './FigureTile';

// Each tile selects its own text, so a readout renders only those that changed.

export const KeySecondsTile = () => {
  const text = useReadout(({keySeconds}) => padTwoDigits(keySeconds));
  return (
    <FigureTile
      label={t('dashboard.keySeconds')}
      text={text}
      template="00"
      testID="key-seconds"
    />
  );
};

export const NextPossibleTile = () => {
  const text = useReadout(({nextPossible}) =>
    nextPossible === null ? NO_VALUE : formatMileage(nextPossible),
  );
  return (
    <FigureTile
      label={t('dashboard.nextPossible')}
      text={text}
      template="000.00"
      testID="next-possible"
    />
  );
};

export const NextBreakTile = () => {
  const type = useReadout(({nextBreak}) => nextBreak?.type ?? 'reset');
  const text = useReadout(({nextBreak}) =>
    nextBreak ? formatMileage(nextBreak.atMileage) : NO_VALUE,
  );
  const label = t('dashboard.nextBreak', {type: t(`lineTypes.${type}`)});
  return (
    <FigureTile
      label={label}
      text={text}
      template="000.00"
      testID="next-break"
    />
  );
};

export const SheetSpeedTile = () => {
  const text = useReadout(({sheetMph}) => String(sheetMph));
  return (
    <FigureTile
      label={t('dashboard.sheetSpeed')}
      text={text}
      template="000"
      unit={t('units.mph')}
      testID="sheet-speed"
    />
  );
};

export const ActualSpeedTile = () => {
  const text = useReadout(({signal, speedMph}) =>
    signal === 'none' ? NO_VALUE : String(Math.round(speedMph)),
  );
  return (
    <FigureTile
      label={t('dashboard.actualSpeed')}
      text={text}
      template="000"
      unit={t('units.mph')}
      testID="actual-speed"
    />
  );
};
