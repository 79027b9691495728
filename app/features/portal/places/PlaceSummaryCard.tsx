import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '../../../services/content/contentQueries';
import {joinDetails} from '../../../ui/format/joinDetails';
import {ContentImage} from '../../../ui/images/ContentImage';
import {RowCard} from '../../../ui/RowCard';

interface PlaceSummaryCardProps extends Pick<
  ComponentProps<typeof RowCard>,
  'onPress' | 'trailing' | 'hasChevron'
> {
  place: Pick<PlaceSummary, 'name' | 'category' | 'address' | 'imageUrl'>;
}

export function PlaceSummaryCard({
  place: {name, category, address, imageUrl},
  ...cardProps
}: PlaceSummaryCardProps) {
  const {t} = useTranslation();
  return (
    <RowCard
      {...cardProps}
      title={name}
      subtitle={joinDetails(t(`common.placeCategories.${category}`), address)}
      leading={
        <ContentImage image={imageUrl} fallback={{category}} size={56} />
      }
    />
  );
}
