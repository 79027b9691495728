import {useTranslation} from 'react-i18next';

import {usePlatform} from '../../platform/PlatformContext';
import {useMunicipality} from '../../services/content/useMunicipality';
import {InfoRow} from '../../ui/InfoRow';
import {useOpenUrl} from '../../ui/links/useOpenUrl';
import {MenuSection} from '../../ui/MenuSection';
import {ScrollContent} from '../../ui/screens/ScrollContent';
import {StackScreen} from '../../ui/screens/StackScreen';
import {FirstDownloadScreen} from '../sync/FirstDownloadScreen';

const OPEN_STREET_MAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const GOOGLE_PRIVACY_URL = 'https://policies.google.com/privacy';

export function DataCreditsScreen() {
  const {t} = useTranslation();
  const {device} = usePlatform();
  const municipality = useMunicipality();
  const openUrl = useOpenUrl();

  if (!municipality)
    return <FirstDownloadScreen title={t('legal.credits.title')} />;
  const {standard, satellite} = municipality.tileSources;
  return (
    <StackScreen title={t('legal.credits.title')}>
      <ScrollContent>
        <MenuSection title={t('legal.credits.content')}>
          <InfoRow
            icon="business-outline"
            text={municipality.name}
            description={t('legal.credits.townContent')}
          />
          <InfoRow
            icon="location-outline"
            text={t('legal.credits.openStreetMap')}
            description={t('legal.credits.openStreetMapDetail')}
            onPress={() => openUrl(OPEN_STREET_MAP_COPYRIGHT_URL)}
          />
        </MenuSection>
        <MenuSection
          title={t('legal.credits.maps')}
          footer={t(`legal.credits.mapView.${device.os}`)}>
          <InfoRow
            icon="map-outline"
            text={t('legal.credits.standard')}
            description={standard.attribution}
          />
          <InfoRow
            icon="earth-outline"
            text={t('legal.credits.satellite')}
            description={satellite.attribution}
          />
          {device.os === 'android' && (
            <InfoRow
              icon="logo-google"
              text={t('legal.credits.googlePrivacy')}
              onPress={() => openUrl(GOOGLE_PRIVACY_URL)}
            />
          )}
        </MenuSection>
      </ScrollContent>
    </StackScreen>
  );
}
