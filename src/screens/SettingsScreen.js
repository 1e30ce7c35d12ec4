import {version} from '../../package.json';
import {Page, PageScrollView} from '../components/Page';
import {BeepSection} from '../components/settings/BeepSection';
import {ClockSection} from '../components/settings/ClockSection';
import {SourceSection} from '../components/settings/SourceSection';
import {StorageBanners} from '../components/StorageBanners';
import {Typography} from '../components/Typography';
import {t} from '../i18n';

export const SettingsScreen = () => (
  <Page title={t('settings.title')}>
    <PageScrollView>
      <StorageBanners />
      <SourceSection />
      <ClockSection />
      <BeepSection />
      <Typography variant="hint" isCentered>
        {t('settings.version', {version})}
      </Typography>
    </PageScrollView>
  </Page>
);
