import {useTranslation} from 'react-i18next';

import {Button} from '../../ui/Button';
import {FilterChips} from '../../ui/FilterChips';
import {useFormatter} from '../../ui/format/useFormatter';
import {ItemList} from '../../ui/lists/ItemList';
import {TabScreen} from '../../ui/screens/TabScreen';
import {EmptyState} from '../../ui/states/EmptyState';
import {SyncProblemBanner} from '../sync/SyncProblemBanner';
import {TownDataGate} from '../sync/TownDataGate';
import {useManualSync} from '../sync/useManualSync';
import {useSyncAction} from '../sync/useSyncAction';
import {useSyncProblem} from '../sync/useSyncProblem';
import type {AgendaItem} from './agenda';
import {AgendaRow} from './AgendaRow';
import {DayHeading} from './DayHeading';
import {MonthPicker} from './MonthPicker';
import {useAgenda} from './useAgenda';

function renderAgendaItem({date, event}: AgendaItem) {
  return event ? (
    <AgendaRow event={event} date={date} />
  ) : (
    <DayHeading date={date} />
  );
}

function Agenda() {
  const {t} = useTranslation();
  const {formatMonth} = useFormatter();
  const agenda = useAgenda();
  const runSync = useManualSync();
  const syncProblem = useSyncProblem();
  const syncAction = useSyncAction(t('sync.checkNow'));
  const {nextMonth} = agenda;
  const nextMonthAction =
    nextMonth === null
      ? null
      : {
          label: t('events.showMonth', {month: formatMonth(nextMonth)}),
          onPress: () => agenda.setMonth(nextMonth),
        };

  return (
    <TabScreen
      title={t('navigation.tabs.Events')}
      action={
        <MonthPicker
          months={agenda.months}
          value={agenda.month}
          onChange={agenda.setMonth}
        />
      }>
      {agenda.categories.length > 1 && (
        <FilterChips
          accessibilityLabel={t('events.category')}
          options={agenda.categories.map(name => ({value: name, label: name}))}
          value={agenda.category}
          onChange={agenda.setCategory}
        />
      )}
      <ItemList
        // A new key resets the scroll position.
        key={`${agenda.month} ${agenda.category}`}
        query={agenda.query}
        items={agenda.items}
        renderItem={renderAgendaItem}
        header={syncProblem && <SyncProblemBanner />}
        footer={
          agenda.items.length > 0 &&
          nextMonthAction && <Button variant="tinted" {...nextMonthAction} />
        }
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={
              nextMonthAction
                ? t('events.emptyMonthTitle')
                : t('events.emptyTitle')
            }
            message={t('events.emptyMessage')}
            action={nextMonthAction ?? syncAction}
            actionVariant="tinted"
          />
        }
        onRefresh={runSync}
      />
    </TabScreen>
  );
}

export function EventsScreen() {
  const {t} = useTranslation();
  return (
    <TownDataGate title={t('navigation.tabs.Events')}>
      <Agenda />
    </TownDataGate>
  );
}
