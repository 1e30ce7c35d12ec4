import {useDevices} from '../contexts/DevicesContext';
import {t} from '../i18n';
import {NoticeBanner} from './NoticeBanner';

const SYSTEM_SETTINGS_PROBLEMS = [
  'locationDenied',
  'locationApproximate',
  'locationOff',
  'bluetoothDenied',
  'bluetoothOff',
];

/** `fallbackAction` is offered for a problem that system settings cannot solve. */
export const ProblemBanner = ({problem, fallbackAction, tone}) => {
  const {systemSettings} = useDevices();
  const action = SYSTEM_SETTINGS_PROBLEMS.includes(problem)
    ? {
        label: t('problemActions.openSettings'),
        onPress: () => systemSettings.openSettings(problem),
      }
    : fallbackAction;

  return (
    <NoticeBanner
      message={t(`problems.${problem}`)}
      action={action}
      tone={tone}
    />
  );
};
