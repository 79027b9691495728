import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {usePlatform} from '../../platform/PlatformContext';
import {useMunicipality} from '../../services/content/useMunicipality';
import {MenuRow} from '../../ui/MenuRow';
import {MenuSection} from '../../ui/MenuSection';
import {ScrollContent} from '../../ui/screens/ScrollContent';
import {TabScreen} from '../../ui/screens/TabScreen';
import {Text} from '../../ui/Text';
import {LegalSection} from '../legal/LegalSection';
import {LanguageRow} from './LanguageRow';
import {PortalRow} from './PortalRow';
import {ShortcutGrid} from './ShortcutGrid';

export function MoreScreen() {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const municipality = useMunicipality();
  const {device} = usePlatform();

  return (
    <TabScreen title={t('navigation.tabs.More')}>
      <ScrollContent>
        {municipality && <ShortcutGrid />}
        {municipality && (
          <MenuSection title={t('more.town')}>
            <MenuRow
              icon="browsers-outline"
              label={t('website.title')}
              onPress={() => navigation.navigate('Website')}
            />
            <MenuRow
              icon="megaphone-outline"
              label={t('notifications.channels.reports')}
              onPress={() => navigation.navigate('MyReports')}
            />
          </MenuSection>
        )}
        <MenuSection title={t('more.settings')}>
          <MenuRow
            icon="notifications-outline"
            label={t('notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <MenuRow
            icon="cloud-download-outline"
            label={t('offlineData.title')}
            onPress={() => navigation.navigate('OfflineData')}
          />
          <LanguageRow />
        </MenuSection>
        <LegalSection />
        <MenuSection title={t('more.portals')}>
          <PortalRow kind="business" />
          <PortalRow kind="staff" />
        </MenuSection>
        <Text variant="small" color="textSecondary" align="center">
          {t('more.version', {version: device.appVersion})}
        </Text>
      </ScrollContent>
    </TabScreen>
  );
}
