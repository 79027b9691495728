import {getCompassPoint} from '@townbell/domain/ar/compassPoints';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatter} from '../../ui/format/useFormatter';
import {ContentImage} from '../../ui/images/ContentImage';
import {ItemList} from '../../ui/lists/ItemList';
import {RowCard} from '../../ui/RowCard';
import {EmptyState} from '../../ui/states/EmptyState';
import {ListSkeleton} from '../../ui/states/Skeleton';
import {Text} from '../../ui/Text';
import type {Surroundings} from './useSurroundings';
import {useSurroundingsTexts} from './useSurroundingsTexts';

const IMAGE_SIZE = 64;

interface NearbyPlaceListProps {
  surroundings: Surroundings;
  header?: ReactNode;
  onPlacePress: (placeId: string) => void;
}

/** Every place in range, including those for which the camera view has no room. */
export function NearbyPlaceList({
  surroundings,
  header,
  onPlacePress,
}: NearbyPlaceListProps) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const {emptyNotice} = useSurroundingsTexts(surroundings);

  return (
    <ItemList
      items={surroundings.places}
      getKey={({place}) => place.id}
      header={header}
      emptyState={
        emptyNotice ? (
          <EmptyState icon="location-outline" {...emptyNotice} />
        ) : (
          <ListSkeleton imageSize={IMAGE_SIZE} />
        )
      }
      renderItem={({place, distanceM, bearingDeg}) => (
        <RowCard
          title={place.name}
          subtitle={t(`common.placeCategories.${place.category}`)}
          leading={
            <ContentImage
              image={place.imageUrl}
              fallback={{category: place.category}}
              size={IMAGE_SIZE}
            />
          }
          hasChevron
          onPress={() => onPlacePress(place.id)}>
          <Text variant="smallStrong">
            {t(`ar.directions.${getCompassPoint(bearingDeg)}`, {
              distance: formatDistance(distanceM),
            })}
          </Text>
        </RowCard>
      )}
    />
  );
}
