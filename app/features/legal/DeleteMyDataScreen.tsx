import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {useIsConnected} from '../../services/device/useIsConnected';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {getErrorMessage} from '../../ui/format/getErrorMessage';
import {InfoRow} from '../../ui/InfoRow';
import {MenuSection} from '../../ui/MenuSection';
import {ScrollContent} from '../../ui/screens/ScrollContent';
import {StackScreen} from '../../ui/screens/StackScreen';
import {EmptyState} from '../../ui/states/EmptyState';
import {Text} from '../../ui/Text';
import {useDataDeletion} from './useDataDeletion';

export function DeleteMyDataScreen({
  navigation,
}: RootScreenProps<'DeleteMyData'>) {
  const {t} = useTranslation();
  const isConnected = useIsConnected();
  const {confirmDeletion, isPending, isSuccess, error} = useDataDeletion();
  const title = t('legal.deletion.title');

  if (isSuccess) {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon="shield-checkmark-outline"
          tone="success"
          title={t('legal.deletion.doneTitle')}
          message={t('legal.deletion.doneMessage')}
          action={{label: t('common.done'), onPress: () => navigation.goBack()}}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      bottomBar={
        <Button
          fill
          variant="danger"
          icon="trash-outline"
          label={title}
          isPending={isPending}
          isDisabled={!isConnected}
          onPress={() => void confirmDeletion()}
        />
      }>
      <ScrollContent>
        {!isConnected && (
          <Banner
            icon="cloud-offline-outline"
            message={t('legal.deletion.offline')}
          />
        )}
        {error && (
          <Banner
            isAlert
            tone="danger"
            title={t('legal.deletion.failed')}
            message={getErrorMessage(error, t)}
          />
        )}
        <Text color="textSecondary">{t('legal.deletion.introduction')}</Text>
        <MenuSection title={t('legal.deletion.deleted')}>
          <InfoRow icon="person-outline" text={t('legal.deletion.contact')} />
          <InfoRow icon="images-outline" text={t('legal.deletion.photos')} />
          <InfoRow
            icon="notifications-outline"
            text={t('legal.deletion.push')}
          />
          <InfoRow
            icon="megaphone-outline"
            text={t('legal.deletion.subscriptions')}
          />
        </MenuSection>
        <MenuSection title={t('legal.deletion.kept')}>
          <InfoRow
            icon="document-text-outline"
            text={t('legal.deletion.reportText')}
            description={t('legal.deletion.reportTextDetail')}
          />
          <InfoRow
            icon="heart-outline"
            text={t('legal.deletion.saved')}
            description={t('legal.deletion.savedDetail')}
          />
        </MenuSection>
      </ScrollContent>
    </StackScreen>
  );
}
