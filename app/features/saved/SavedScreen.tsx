import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RootScreenProps} from '../../navigation/routes';
import {usePermission} from '../../services/device/usePermission';
import {Icon} from '../../ui/Icon';
import {ItemList} from '../../ui/lists/ItemList';
import {StackScreen} from '../../ui/screens/StackScreen';
import {SectionHeader} from '../../ui/SectionHeader';
import {EmptyState} from '../../ui/states/EmptyState';
import {EventRow} from '../events/EventRow';
import {PlaceRow} from '../places/PlaceRow';
import {ReminderPermissionBanner} from './ReminderPermissionBanner';
import {type SavedRow, useSavedRows} from './useSavedRows';

function SavedListRow({row}: {row: SavedRow}) {
  const {t} = useTranslation();

  if (row.kind === 'heading')
    return (
      <SectionHeader
        title={row.id === 'events' ? t('saved.events') : t('saved.places')}
      />
    );
  if (row.kind === 'place') return <PlaceRow place={row.place} />;
  return (
    <EventRow
      event={row.event}
      trailing={
        row.hasReminder && (
          <View role="img" aria-label={t('saved.reminder.isSet')}>
            <Icon name="notifications" color="primary" />
          </View>
        )
      }
    />
  );
}

export function SavedScreen({navigation}: RootScreenProps<'Saved'>) {
  const {t} = useTranslation();
  const {query, rows, hasReminders} = useSavedRows();
  const {isGranted} = usePermission('notifications');

  return (
    <StackScreen title={t('saved.title')}>
      <ItemList
        query={query}
        items={rows}
        getKey={row => `${row.kind}/${row.id}`}
        renderItem={row => <SavedListRow row={row} />}
        header={hasReminders && !isGranted && <ReminderPermissionBanner />}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title={t('saved.empty.title')}
            message={t('saved.empty.message')}
            action={{
              label: t('saved.empty.action'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Map'}),
            }}
          />
        }
      />
    </StackScreen>
  );
}
