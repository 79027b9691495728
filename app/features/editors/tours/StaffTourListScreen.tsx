import {createListPageSchema} from '@townbell/domain/api/listPage';
import {tourSchema} from '@townbell/domain/content/tour';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {ContentImage} from '../../../ui/images/ContentImage';
import {RowCard} from '../../../ui/RowCard';
import {ContentListScreen} from '../ContentListScreen';

const tourPageSchema = createListPageSchema(tourSchema);

export function StaffTourListScreen({
  navigation,
}: RootScreenProps<'StaffTourList'>) {
  const {t} = useTranslation();
  return (
    <ContentListScreen
      collection="tours"
      icon="globe-outline"
      pageSchema={tourPageSchema}
      onAdd={() => navigation.navigate('TourEditor')}
      renderItem={tour => (
        <RowCard
          hasChevron
          title={tour.name}
          subtitle={t('editors.tours.sceneCount', {count: tour.scenes.length})}
          leading={<ContentImage image={tour.scenes[0]?.imageUrl} size={64} />}
          onPress={() => navigation.navigate('TourEditor', {tourId: tour.id})}
        />
      )}
    />
  );
}
