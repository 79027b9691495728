import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '../../../services/content/contentQueries';
import {ContentImage} from '../../../ui/images/ContentImage';
import {RowCard} from '../../../ui/RowCard';
import {Text} from '../../../ui/Text';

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
      subtitle={t(`common.placeCategories.${category}`)}
      leading={
        <ContentImage image={imageUrl} fallback={{category}} size={64} />
      }>
      {address ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {address}
        </Text>
      ) : null}
    </RowCard>
  );
}
