import type {ManagedOffer} from '@townbell/domain/content/managedOffer';
import {getOfferPhase} from '@townbell/domain/offers/offerPhase';
import {useTranslation} from 'react-i18next';

import {useNow} from '../../services/device/useNow';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {OfferCard} from '../offers/OfferCard';
import {OfferPhaseBadge} from '../portal/OfferPhaseBadge';
import {OfferActionRow} from './OfferActionRow';
import {useOfferActions} from './useOfferActions';

export function OwnOfferCard({offer}: {offer: ManagedOffer}) {
  const {t} = useTranslation();
  const phase = getOfferPhase(offer, useNow());
  const actions = useOfferActions(offer, phase);

  const footer = offer.isTakenDown ? (
    <Banner tone="warning" message={t('errors.api.offer_taken_down')} />
  ) : (
    <OfferActionRow>
      {actions.map(action => (
        <Button
          key={action.label}
          variant="text"
          fill
          accessibilityLabel={`${action.label}: ${offer.title}`}
          {...action}
        />
      ))}
    </OfferActionRow>
  );

  return (
    <OfferCard
      offer={offer}
      statusBadge={
        <OfferPhaseBadge phase={offer.isTakenDown ? 'takenDown' : phase} />
      }
      footer={footer}
    />
  );
}
