import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {usePlatform} from '../../platform/PlatformContext';
import {useMunicipality} from '../../services/content/useMunicipality';
import {LinkedText} from '../../ui/links/LinkedText';
import {Panel} from '../../ui/Panel';
import {ScrollContent} from '../../ui/screens/ScrollContent';
import {StackScreen} from '../../ui/screens/StackScreen';
import {Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {FirstDownloadScreen} from '../sync/FirstDownloadScreen';
import {parseLegalParagraphs} from './legalParagraphs';

/** Facts of the app itself, which hold whatever the town's own notice says. */
function DevicePrivacyPanel() {
  const {t} = useTranslation();
  const {device} = usePlatform();
  return (
    <Panel title={t('legal.onDevice.title')}>
      <LinkedText
        text={`${t('legal.onDevice.message')} ${t(`legal.credits.mapView.${device.os}`)}`}
      />
    </Panel>
  );
}

export function LegalTextScreen({route}: RootScreenProps<'LegalText'>) {
  const {t} = useTranslation();
  const {document} = route.params;
  const municipality = useMunicipality();
  const title = t(`legal.documents.${document}`);

  if (!municipality) return <FirstDownloadScreen title={title} />;
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <Panel gap="lg">
          {parseLegalParagraphs(municipality.legal[document]).map(
            ({heading, body}, index) => (
              <Stack key={index} gap="xs">
                {heading ? <Text variant="heading">{heading}</Text> : null}
                <LinkedText text={body} />
              </Stack>
            ),
          )}
        </Panel>
        {document === 'privacyNotice' && <DevicePrivacyPanel />}
      </ScrollContent>
    </StackScreen>
  );
}
