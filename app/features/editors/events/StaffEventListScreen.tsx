import {createListPageSchema} from '@townbell/domain/api/listPage';
import {eventSchema} from '@townbell/domain/content/event';
import {EVENT_LIST_PERIODS} from '@townbell/domain/content/eventSeries';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {SegmentedControl} from '../../../ui/SegmentedControl';
import {ContentListScreen} from '../ContentListScreen';
import {StaffEventRow} from './StaffEventRow';

const eventPageSchema = createListPageSchema(eventSchema);

export function StaffEventListScreen({
  navigation,
}: RootScreenProps<'StaffEventList'>) {
  const {t} = useTranslation();
  const [period, setPeriod] =
    useState<(typeof EVENT_LIST_PERIODS)[number]>('upcoming');

  return (
    <ContentListScreen
      collection="events"
      icon="calendar-outline"
      pageSchema={eventPageSchema}
      query={{period}}
      filters={
        <SegmentedControl
          accessibilityLabel={t('editors.events.period')}
          options={EVENT_LIST_PERIODS.map(value => ({
            value,
            label: t(`editors.events.periods.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      }
      onAdd={() => navigation.navigate('EventEditor')}
      renderItem={event => (
        <StaffEventRow
          event={event}
          onPress={() =>
            navigation.navigate('EventEditor', {eventId: event.id})
          }
        />
      )}
    />
  );
}
