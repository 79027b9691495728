import {
  type StyleProp,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {ContentImage} from '../../ui/images/ContentImage';
import {RowCard} from '../../ui/RowCard';
import {OpenStatusBadge} from './OpenStatusBadge';
import type {PlaceListing} from './placeListing';
import {usePlaceSubtitle} from './usePlaceSubtitle';

const IMAGE_SIZE = 80;
/** Above this scale the name and the status need the image's width. */
const MAX_IMAGE_FONT_SCALE = 1.5;

interface PlaceRowProps {
  place: PlaceListing;
  /** Replaces the navigation to Place Detail. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PlaceRow({place, onPress, style}: PlaceRowProps) {
  const navigation = useRootNavigation();
  const subtitle = usePlaceSubtitle(place);
  const {fontScale} = useWindowDimensions();

  return (
    <RowCard
      title={place.name}
      subtitle={subtitle}
      leading={
        fontScale <= MAX_IMAGE_FONT_SCALE && (
          <ContentImage
            image={place.photoUrls[0]}
            fallback={{category: place.category}}
            size={IMAGE_SIZE}
          />
        )
      }
      hasChevron
      onPress={
        onPress ??
        (() => navigation.navigate('PlaceDetail', {placeId: place.id}))
      }
      style={style}>
      <OpenStatusBadge place={place} />
    </RowCard>
  );
}
