import type {StaffReport} from '@townbell/domain/reports/staffReport';
import {useTranslation} from 'react-i18next';

import {FloatingPill} from '../../../ui/FloatingPill';
import {IconText} from '../../../ui/IconText';
import {useDirections} from '../../../ui/links/useDirections';
import {MapPreview} from '../../../ui/map/MapPreview';
import {REPORT_MARKER_ICONS} from '../../../ui/map/markerIcons';
import {usePinDescription} from '../../../ui/map/usePinDescription';
import {Panel} from '../../../ui/Panel';

export function ReportPositionPanel({report}: {report: StaffReport}) {
  const {t} = useTranslation();
  const {description} = usePinDescription(report);
  const directions = useDirections({
    lat: report.lat,
    lon: report.lon,
    name: report.referenceNumber,
  });

  return (
    <Panel>
      <MapPreview
        center={report}
        icon={REPORT_MARKER_ICONS[report.status]}
        accessibilityLabel={t('staff.report.position')}
        action={
          <FloatingPill
            label={directions.label}
            icon={directions.icon}
            onPress={directions.onPress}
          />
        }
      />
      {description ? (
        <IconText icon="location-outline" text={description} />
      ) : null}
    </Panel>
  );
}
