import type {GpxRoute} from '@townbell/domain/imports/importResult';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../styles/tokens';
import {Card} from '../../../ui/Card';
import {joinDetails} from '../../../ui/format/joinDetails';
import {TownMap} from '../../../ui/map/TownMap';
import {Text} from '../../../ui/Text';
import {useRouteFigures} from '../../routes/useRouteFigures';
import {useRouteLayers} from '../../routes/useRouteLayers';

export type Track = Omit<GpxRoute, 'name' | 'description'>;

export function TrackPreview({track}: {track: Track}) {
  const {t} = useTranslation();
  const {length, ascent} = useRouteFigures(track);
  const {polylines, markers, overviewCamera} = useRouteLayers(track);

  return (
    <Card padding="none" gap="none">
      <View style={styles.map}>
        <TownMap
          key={JSON.stringify(overviewCamera)}
          accessibilityLabel={t('editors.routes.preview')}
          initialCamera={overviewCamera}
          polylines={polylines}
          markers={markers}
          isInteractive={false}
        />
      </View>
      <Text variant="bodyStrong" style={styles.figures}>
        {joinDetails(length, ascent && t('routes.ascentOf', {ascent}))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {height: 220},
  figures: {padding: spacing.md},
});
