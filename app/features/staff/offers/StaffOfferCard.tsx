import {
  type ManagedOffer,
  managedOfferSchema,
} from '@townbell/domain/content/managedOffer';
import {getOfferPhase} from '@townbell/domain/offers/offerPhase';
import {useTranslation} from 'react-i18next';

import {useNow} from '../../../services/device/useNow';
import {Button} from '../../../ui/Button';
import {showToast} from '../../../ui/showToast';
import {Text} from '../../../ui/Text';
import {OfferActionRow} from '../../business/OfferActionRow';
import {OfferCard} from '../../offers/OfferCard';
import {OfferPhaseBadge} from '../../portal/OfferPhaseBadge';
import {usePortalAction} from '../../portal/usePortalAction';

/** Shows all of an offer's text, because staff judge it from here. */
export function StaffOfferCard({offer}: {offer: ManagedOffer}) {
  const {t} = useTranslation();
  const now = useNow();
  const takedown = usePortalAction('staff', {
    write: api =>
      api.patch(`/offers/${offer.id}`, {status: 'ended'}, managedOfferSchema),
    onSuccess: () => showToast(t('staff.offers.takedown.done')),
  });

  function requestTakedown() {
    takedown.confirmAction({
      title: t('staff.offers.takedown.title', {title: offer.title}),
      message: t('staff.offers.takedown.message'),
      confirmLabel: t('staff.offers.takedown.confirm'),
    });
  }

  const footer = (
    <>
      {offer.text ? <Text variant="small">{offer.text}</Text> : null}
      {offer.status === 'active' && (
        <OfferActionRow>
          <Button
            fill
            variant="text"
            color="danger"
            icon="ban-outline"
            label={t('staff.offers.takedown.action')}
            accessibilityLabel={t('staff.offers.takedown.label', {
              title: offer.title,
            })}
            isPending={takedown.isPending}
            onPress={requestTakedown}
          />
        </OfferActionRow>
      )}
    </>
  );
  return (
    <OfferCard
      offer={offer}
      statusBadge={
        <OfferPhaseBadge
          phase={offer.isTakenDown ? 'takenDown' : getOfferPhase(offer, now)}
        />
      }
      footer={footer}
    />
  );
}
