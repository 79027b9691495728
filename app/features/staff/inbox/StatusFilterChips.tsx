import type {InboxPage} from '@townbell/domain/reports/staffReport';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../ui/Chip';
import {ChipRow} from '../../../ui/ChipRow';
import {joinDetails} from '../../../ui/format/joinDetails';
import {useFormatter} from '../../../ui/format/useFormatter';
import {getStaffStatusLabel} from '../getStaffStatusLabel';
import {countReports, STATUS_FILTERS, type StatusFilter} from './statusFilter';

interface StatusFilterChipsProps {
  counts: InboxPage['counts'] | undefined;
  value: StatusFilter;
  onChange: (filter: StatusFilter) => void;
}

export function StatusFilterChips({
  counts,
  value,
  onChange,
}: StatusFilterChipsProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();

  function getLabel(filter: StatusFilter): string {
    const name =
      filter === 'all' || filter === 'open'
        ? t(`staff.inbox.filters.${filter}`)
        : getStaffStatusLabel(filter, t);
    return joinDetails(
      name,
      counts && formatNumber(countReports(counts, filter)),
    );
  }

  return (
    <ChipRow accessibilityLabel={t('staff.reply.status')}>
      {STATUS_FILTERS.map(filter => (
        <Chip
          key={filter}
          label={getLabel(filter)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
