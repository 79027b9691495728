import type {ReportPin} from '@townbell/domain/reports/staffReport';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useBackHandler} from '../../../services/device/useBackHandler';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../../ui/Banner';
import {Card} from '../../../ui/Card';
import {joinDetails} from '../../../ui/format/joinDetails';
import {getOverviewCamera} from '../../../ui/map/mapCameras';
import {REPORT_MARKER_ICONS} from '../../../ui/map/markerIcons';
import {TownMap} from '../../../ui/map/TownMap';
import {useMapCamera} from '../../../ui/map/useMapCamera';
import {useMarkerClusters} from '../../../ui/map/useMarkerClusters';
import {useBottomInset} from '../../../ui/screens/useBottomInset';
import {ReportHeading} from '../../reports/ReportHeading';
import {getStaffStatusLabel} from '../getStaffStatusLabel';

interface ReportPinMapProps {
  /** At least one. */
  pins: ReportPin[];
  isTruncated: boolean;
  onOpenReport: (reportId: string) => void;
}

export function ReportPinMap({
  pins,
  isTruncated,
  onOpenReport,
}: ReportPinMapProps) {
  const {t} = useTranslation();
  const bottomInset = useBottomInset();
  const {mapRef, moveCamera} = useMapCamera();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const markers = useMemo(
    () =>
      pins.map(({id, lat, lon, status, category, referenceNumber}) => ({
        id,
        lat,
        lon,
        icon: REPORT_MARKER_ICONS[status],
        accessibilityLabel: joinDetails(
          referenceNumber,
          t(`reports.categories.${category}`),
          getStaffStatusLabel(status, t),
        ),
      })),
    [pins, t],
  );
  const clusterProps = useMarkerClusters({
    markers,
    moveCamera,
    getClusterLabel: total => t('staff.inbox.cluster', {total}),
    onMarkerPress: reportId => setSelectedIds([reportId]),
    onOverlapPress: setSelectedIds,
  });
  const selectedPins = pins.filter(({id}) => selectedIds.includes(id));
  useBackHandler(selectedPins.length > 0, () => setSelectedIds([]));

  return (
    <View style={styles.frame}>
      <TownMap
        {...clusterProps}
        ref={mapRef}
        accessibilityLabel={t('staff.inbox.map')}
        initialCamera={getOverviewCamera(pins)}
        attributionOffset={bottomInset}
        onPress={() => setSelectedIds([])}
      />
      {isTruncated && (
        <View style={styles.notice}>
          <Banner
            tone="warning"
            message={t('staff.inbox.truncated', {total: pins.length})}
          />
        </View>
      )}
      {selectedPins.length > 0 && (
        <ScrollView
          style={[styles.selection, {bottom: bottomInset + spacing.md}]}
          contentContainerStyle={styles.cards}>
          {selectedPins.map(pin => (
            <Card
              key={pin.id}
              padding="lg"
              onPress={() => onOpenReport(pin.id)}>
              <ReportHeading
                category={pin.category}
                status={pin.status}
                statusLabel={getStaffStatusLabel(pin.status, t)}
                subtitle={t('reports.referenceNumber', {
                  number: pin.referenceNumber,
                })}
              />
            </Card>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, marginTop: spacing.xs},
  notice: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.gutter,
    right: spacing.gutter,
  },
  selection: {position: 'absolute', left: 0, right: 0, maxHeight: '55%'},
  cards: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
