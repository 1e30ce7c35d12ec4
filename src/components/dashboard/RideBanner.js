import {useReadout} from '../../contexts/RideContext';
import {useServices} from '../../contexts/ServicesContext';
import {t} from '../../i18n';
import {FlagBanner} from '../FlagBanner';
import {ProblemBanner} from '../ProblemBanner';

/** Shows at most one banner, to leave room for the status. */
export const RideBanner = () => {
  const {hasStorageFailure, mutations} = useServices();
  const problem = useReadout(readout => readout.problem);
  const switchToGpsAction = {
    label: t('problemActions.useGps'),
    onPress: () => mutations.updateSettings({source: 'gps'}),
  };

  return problem ? (
    <ProblemBanner
      problem={problem}
      fallbackAction={switchToGpsAction}
      tone="ride"
    />
  ) : (
    <FlagBanner
      flag={hasStorageFailure}
      message={t('storage.writeFailed')}
      tone="ride"
    />
  );
};
