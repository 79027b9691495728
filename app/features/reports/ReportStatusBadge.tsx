import type {
  ReportStatus,
  UnsentStatus,
} from '@townbell/domain/reports/reportStatus';
import {useTranslation} from 'react-i18next';

import type {Tone} from '../../styles/colors';
import {Badge} from '../../ui/Badge';
import type {IconName} from '../../ui/Icon';

export type DisplayedStatus = ReportStatus | UnsentStatus;

export const REPORT_STATUS_GLYPHS: Record<
  DisplayedStatus,
  {icon: IconName; tone: Tone}
> = {
  draft: {icon: 'create-outline', tone: 'warning'},
  queued: {icon: 'time-outline', tone: 'neutral'},
  submitted: {icon: 'paper-plane', tone: 'primary'},
  received: {icon: 'eye', tone: 'info'},
  in_progress: {icon: 'hammer', tone: 'info'},
  resolved: {icon: 'checkmark', tone: 'success'},
  rejected: {icon: 'close', tone: 'danger'},
};

export function ReportStatusBadge({
  status,
  label,
}: {
  status: DisplayedStatus;
  label?: string;
}) {
  const {t} = useTranslation();
  return (
    <Badge
      label={label ?? t(`reports.statuses.${status}`)}
      {...REPORT_STATUS_GLYPHS[status]}
    />
  );
}
