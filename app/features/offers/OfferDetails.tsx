import type {Offer} from '@townbell/domain/content/offer';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useContentItem} from '../../services/content/useContentItem';
import {useServices} from '../../services/ServicesContext';
import {Badge, DiscountBadge} from '../../ui/Badge';
import {Button} from '../../ui/Button';
import {useFormatter} from '../../ui/format/useFormatter';
import {PhotoCarousel} from '../../ui/images/PhotoCarousel';
import {InfoRow} from '../../ui/InfoRow';
import {useDirections} from '../../ui/links/useDirections';
import {MenuSection} from '../../ui/MenuSection';
import {Panel} from '../../ui/Panel';
import {DetailScreen} from '../../ui/screens/DetailScreen';
import {Row} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {PlaceRow} from '../places/PlaceRow';
import {markOfferSeen} from './offerAlertTask';
import {OFFER_GLYPH} from './offerGlyph';
import {useValidityLabel} from './useValidityLabel';

export function OfferDetails({
  offer,
  isScheduled,
}: {
  offer: Offer;
  isScheduled: boolean;
}) {
  const {t} = useTranslation();
  const services = useServices();
  const {formatDateTime, formatPeriod} = useFormatter();
  const {data: place} = useContentItem('place', offer.placeId);
  const imageUrl = offer.imageUrl ?? place?.photoUrls[0];
  const validityLabel = useValidityLabel(offer);
  const directions = useDirections({
    lat: offer.lat,
    lon: offer.lon,
    name: place?.name ?? offer.title,
  });

  useEffect(() => {
    if (!isScheduled) markOfferSeen(services, offer.id);
  }, [services, offer.id, isScheduled]);

  return (
    <DetailScreen
      title={offer.title}
      hero={
        <PhotoCarousel
          images={imageUrl ? [imageUrl] : []}
          fallback={OFFER_GLYPH}
        />
      }
      subtitle={
        <Row wrap>
          {offer.discountLabel !== null && (
            <DiscountBadge label={offer.discountLabel} />
          )}
          {isScheduled ? (
            <Badge
              tone="info"
              icon="time"
              label={t('offers.startsAt', {
                date: formatDateTime(offer.startsAt),
              })}
            />
          ) : (
            <Text variant="small" color="textSecondary">
              {validityLabel}
            </Text>
          )}
        </Row>
      }
      bottomBar={<Button fill {...directions} />}>
      {offer.text !== '' && (
        <Panel>
          <Text selectable>{offer.text}</Text>
        </Panel>
      )}
      {place && <PlaceRow place={place} />}
      <MenuSection>
        <InfoRow
          icon="calendar-outline"
          text={formatPeriod(offer)}
          description={t('offers.validity')}
        />
        {place?.address ? (
          <InfoRow icon="location-outline" text={place.address} />
        ) : null}
      </MenuSection>
    </DetailScreen>
  );
}
