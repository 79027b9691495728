import type {ManagedOffer} from '@townbell/domain/content/managedOffer';
import type {OfferPhase} from '@townbell/domain/offers/offerPhase';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import type {Action} from '../../ui/action';
import {showToast} from '../../ui/showToast';
import {usePortalAction} from '../portal/usePortalAction';
import {OFFER_RESOURCE} from './businessResources';

/** Returns what the owner can do with `offer` from the list. */
export function useOfferActions(
  offer: ManagedOffer,
  phase: OfferPhase,
): Action[] {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const path = `${OFFER_RESOURCE.path}/${offer.id}`;
  const isPublished = phase === 'current' || phase === 'scheduled';
  const removal = isPublished ? 'end' : 'delete';
  const {confirmAction, isPending} = usePortalAction(OFFER_RESOURCE.kind, {
    async write(api) {
      if (removal === 'delete') await api.delete(path);
      else await api.patch(path, {status: 'ended'}, OFFER_RESOURCE.itemSchema);
    },
    onSuccess: () => showToast(t(`business.${removal}.done`)),
  });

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
      icon: isPublished ? 'stop-circle-outline' : 'trash-outline',
      isPending,
      onPress: () =>
        confirmAction({
          title: t(`business.${removal}.title`, {title: offer.title}),
          message: t(`business.${removal}.message`),
          confirmLabel: t(`business.${removal}.confirm`),
        }),
    },
  ];
}
