import {useTranslation} from 'react-i18next';
import {Page, PageScrollView} from '../components/Page';
import {PairedSensor} from '../components/pairing/PairedSensor';
import {SensorScanner} from '../components/pairing/SensorScanner';
import {useSettings} from '../contexts/ServicesContext';

export const SensorPairingScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {sensorId} = useSettings();

  return (
    <Page title={t('pairing.title')} onBack={() => navigation.goBack()}>
      <PageScrollView>
        {sensorId ? <PairedSensor /> : <SensorScanner />}
      </PageScrollView>
    </Page>
  );
};
