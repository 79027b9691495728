import type {ManagedOffer} from '@townbell/domain/content/managedOffer';
import {getOfferPhase} from '@townbell/domain/offers/offerPhase';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useNow} from '../../services/device/useNow';
import {spacing} from '../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {Divider} from '../../ui/Divider';
import {Row} from '../../ui/Stack';
import {OfferCard} from '../offers/OfferCard';
import {OfferPhaseBadge} from './OfferPhaseBadge';
import {useOfferActions} from './useOfferActions';

export function OwnOfferCard({offer}: {offer: ManagedOffer}) {
  const {t} = useTranslation();
  const phase = getOfferPhase(offer, useNow());
  const actions = useOfferActions(offer, phase);

  const footer = offer.isTakenDown ? (
    <Banner tone="warning" message={t('errors.api.offer_taken_down')} />
  ) : (
    <>
      <Divider />
      <Row wrap style={styles.actions}>
        {actions.map(action => (
          <Button
            key={action.label}
            variant="text"
            fill
            accessibilityLabel={`${action.label}: ${offer.title}`}
            {...action}
          />
        ))}
      </Row>
    </>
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

// The touch targets extend over the card's gap and padding.
const styles = StyleSheet.create({
  actions: {marginTop: -spacing.sm, marginBottom: -spacing.md},
});
