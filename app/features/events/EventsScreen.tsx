import {useTranslation} from 'react-i18next';

import {useRefresh} from '../../services/sync/useRefresh';
import {Button} from '../../ui/Button';
import {useFormatter} from '../../ui/format/useFormatter';
import {ItemList} from '../../ui/lists/ItemList';
import {TabScreen} from '../../ui/screens/TabScreen';
import {EmptyState} from '../../ui/states/EmptyState';
import {FilterChips} from '../content/FilterChips';
import {SyncProblemBanner} from '../sync/SyncProblemBanner';
import {TownDataGate} from '../sync/TownDataGate';
import {useSyncProblem} from '../sync/useSyncProblem';
import {useSyncRetry} from '../sync/useSyncRetry';
import type {AgendaItem} from './agenda';
import {AgendaRow} from './AgendaRow';
import {DayHeading} from './DayHeading';
import {MonthPicker} from './MonthPicker';
import {useAgenda} from './useAgenda';

function renderAgendaItem({date, event}: AgendaItem) {
  return event ? <AgendaRow event={event} date={date} /> : <DayHeading date={date} />;
}

function Agenda() {
  const {t} = useTranslation();
  const {formatMonth} = useFormatter();
  const agenda = useAgenda();
  const {isRefreshing, refresh} = useRefresh();
  const syncProblem = useSyncProblem();
  const syncAction = useSyncRetry();
  const {nextMonth} = agenda;
  const nextMonthAction = nextMonth === null ? null : {
    label: t('events.showMonth', {month: formatMonth(nextMonth)}),
    onPress: () => agenda.setMonth(nextMonth),
  };

  return (
    <TabScreen
      title={t('navigation.tabs.Events')}
      action={<MonthPicker months={agenda.months} value={agenda.month} onChange={agenda.setMonth} />}>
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
        footer={agenda.items.length > 0 && nextMonthAction && <Button variant="tinted" {...nextMonthAction} />}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={nextMonthAction ? t('events.emptyMonthTitle') : t('events.emptyTitle')}
            message={t('events.emptyMessage')}
            action={nextMonthAction ?? {...syncAction, label: t('sync.checkNow')}}
            actionVariant="tinted"
          />
        }
        isRefreshing={isRefreshing}
        onRefresh={refresh}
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
