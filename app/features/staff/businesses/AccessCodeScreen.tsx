import type {BusinessWithAccessCode} from '@townbell/domain/businesses/business';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {usePlatform} from '../../../platform/PlatformContext';
import {useMunicipality} from '../../../services/content/useMunicipality';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {getErrorMessage} from '../../../ui/format/getErrorMessage';
import {Panel} from '../../../ui/Panel';
import {ScrollContent} from '../../../ui/screens/ScrollContent';
import {StackScreen} from '../../../ui/screens/StackScreen';
import {showToast} from '../../../ui/showToast';
import {Text} from '../../../ui/Text';

/** The server stores only the code's hash, so this is the one time that the code can be read. */
export function AccessCodeScreen({
  business: {name, accessCode},
}: {
  business: BusinessWithAccessCode;
}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {linking} = usePlatform();
  const townName = useMunicipality()?.name ?? '';

  function shareCode() {
    linking
      .shareText(t('staff.accessCode.shareText', {name, townName, accessCode}))
      .catch((error: unknown) => showToast(getErrorMessage(error, t), 'error'));
  }

  const actions = (
    <>
      <Button
        fill
        variant="tinted"
        label={t('common.done')}
        onPress={() => navigation.goBack()}
      />
      <Button
        fill
        icon="share-outline"
        label={t('staff.accessCode.share')}
        onPress={shareCode}
      />
    </>
  );
  return (
    <StackScreen title={t('auth.business.accessCode')} bottomBar={actions}>
      <ScrollContent>
        <Banner
          isAlert
          tone="warning"
          icon="eye-off-outline"
          title={t('staff.accessCode.onceTitle')}
          message={t('staff.accessCode.onceMessage')}
        />
        <Panel gap="md" style={styles.panel}>
          <Text variant="bodyStrong" align="center">
            {name}
          </Text>
          <Card tone="primary" padding="sm" style={styles.codeBox}>
            <Text
              selectable
              variant="heading"
              color="primary"
              align="center"
              headingLevel={null}>
              {accessCode}
            </Text>
          </Card>
          <Text variant="small" color="textSecondary" align="center">
            {t('staff.accessCode.instructions')}
          </Text>
        </Panel>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center'},
  codeBox: {alignSelf: 'stretch', paddingVertical: spacing.lg},
});
