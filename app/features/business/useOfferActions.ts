import type {ManagedOffer} from '@townbell/domain/content/managedOffer';
import type {OfferPhase} from '@townbell/domain/offers/offerPhase';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {usePortalMutation} from '../../services/query/usePortalMutation';
import type {Action} from '../../ui/action';
import {getErrorMessage} from '../../ui/format/getErrorMessage';
import {useConfirm} from '../../ui/sheets/useConfirm';
import {showToast} from '../../ui/showToast';
import {OFFER_RESOURCE} from './businessResources';

type Removal = 'end' | 'delete';

/** Returns what the owner can do with `offer` from the list. */
export function useOfferActions(
  offer: ManagedOffer,
  phase: OfferPhase,
): Action[] {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const path = `${OFFER_RESOURCE.path}/${offer.id}`;
  const mutation = usePortalMutation(
    OFFER_RESOURCE.kind,
    async (api, removal: Removal) => {
      if (removal === 'delete') await api.delete(path);
      else await api.patch(path, {status: 'ended'}, OFFER_RESOURCE.itemSchema);
    },
  );

  async function requestRemoval(removal: Removal) {
    const isConfirmed = await confirm({
      title: t(`business.${removal}.title`, {title: offer.title}),
      message: t(`business.${removal}.message`),
      confirmLabel: t(`business.${removal}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutation.mutateAsync(removal);
    showToast(t(`business.${removal}.done`), 'success');
  }

  const isOnline = phase === 'current' || phase === 'scheduled';
  const removal = isOnline ? 'end' : 'delete';
  return [
    phase === 'ended'
      ? {
          label: t('business.copy'),
          icon: 'copy-outline',
          onPress: () =>
            navigation.navigate('OfferEditor', {copiedOfferId: offer.id}),
        }
      : {
          label: t('business.edit'),
          icon: 'create-outline',
          onPress: () =>
            navigation.navigate('OfferEditor', {offerId: offer.id}),
        },
    {
      label: t(`business.${removal}.label`),
      icon: isOnline ? 'stop-circle-outline' : 'trash-outline',
      isPending: mutation.isPending,
      onPress() {
        requestRemoval(removal).catch((error: unknown) =>
          showToast(getErrorMessage(error, t), 'error'),
        );
      },
    },
  ];
}
