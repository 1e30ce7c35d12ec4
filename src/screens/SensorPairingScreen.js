import {Page, PageScrollView} from '../components/Page';
import {PairedSensor} from '../components/pairing/PairedSensor';
import {SensorScanner} from '../components/pairing/SensorScanner';
import {useSettings} from '../contexts/ServicesContext';
import {t} from '../i18n';

export const SensorPairingScreen = ({navigation}) => {
  const {sensorId} = useSettings();

  return (
    <Page title={t('pairing.title')} onBack={() => navigation.goBack()}>
      <PageScrollView>
        {sensorId ? <PairedSensor /> : <SensorScanner />}
      </PageScrollView>
    </Page>
  );
};
