import {
  type Hotspot,
  MAX_HOTSPOT_COUNT,
  type Scene,
} from '@townbell/domain/content/tour';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../ui/Button';
import {MenuRow} from '../../../ui/MenuRow';
import {MenuSection} from '../../../ui/MenuSection';
import {Screen} from '../../../ui/screens/Screen';
import {ScrollContent} from '../../../ui/screens/ScrollContent';
import {Text} from '../../../ui/Text';
import {PanoramaViewer} from '../../tours/PanoramaViewer';
import {getSceneLabel, getViewerHotspots} from '../../tours/sceneLabels';
import type {PanoramaDirection} from '../../tours/viewerMessages';
import {HotspotControls} from './HotspotControls';
import {getDefaultTargetId} from './sceneEditing';

interface HotspotEditorProps {
  scenes: Scene[];
  scene: Scene;
  onChange: (hotspots: Hotspot[]) => void;
  onClose: () => void;
}

/** A tap in the viewer moves the selected hotspot, or adds one when none is selected. */
export function HotspotEditor({
  scenes,
  scene,
  onChange,
  onClose,
}: HotspotEditorProps) {
  const {t} = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const {hotspots} = scene;
  const selectedHotspot =
    selectedIndex === null ? undefined : hotspots[selectedIndex];
  const viewerHotspots = getViewerHotspots(scenes, scene, t);
  const canAdd = hotspots.length < MAX_HOTSPOT_COUNT;

  function addHotspot(direction: PanoramaDirection) {
    if (!canAdd) return;
    onChange([
      ...hotspots,
      {...direction, targetSceneId: getDefaultTargetId(scenes, scene)},
    ]);
    setSelectedIndex(hotspots.length);
  }

  function replaceSelectedHotspot(replacements: Hotspot[]) {
    onChange(
      hotspots.flatMap((hotspot, index) =>
        index === selectedIndex ? replacements : [hotspot],
      ),
    );
    if (replacements.length === 0) setSelectedIndex(null);
  }

  const bottomBar = selectedHotspot ? (
    <Button
      fill
      label={t('editors.hotspots.keep')}
      onPress={() => setSelectedIndex(null)}
    />
  ) : (
    <Button fill label={t('common.done')} onPress={onClose} />
  );

  return (
    <Screen bottomBar={bottomBar}>
      <View style={styles.viewer}>
        <PanoramaViewer
          imageUrl={scene.imageUrl}
          hotspots={viewerHotspots}
          focus={selectedHotspot}
          accessibilityLabel={getSceneLabel(scenes, scene.id, t)}
          onHotspotPress={setSelectedIndex}
          onPress={direction =>
            selectedHotspot
              ? replaceSelectedHotspot([{...selectedHotspot, ...direction}])
              : addHotspot(direction)
          }
        />
      </View>
      <ScrollContent>
        {selectedHotspot ? (
          <HotspotControls
            hotspot={selectedHotspot}
            targetOptions={scenes
              .filter(({id}) => id !== scene.id)
              .map(({id}) => ({
                value: id,
                label: getSceneLabel(scenes, id, t),
              }))}
            onChange={hotspot => replaceSelectedHotspot([hotspot])}
            onRemove={() => replaceSelectedHotspot([])}
          />
        ) : (
          <>
            <Text color="textSecondary">
              {canAdd
                ? t('editors.hotspots.hint')
                : t('editors.hotspots.limitReached', {
                    limit: MAX_HOTSPOT_COUNT,
                  })}
            </Text>
            <MenuSection>
              {viewerHotspots.map(({label}, index) => (
                <MenuRow
                  key={index}
                  icon="arrow-up-circle-outline"
                  label={t('editors.hotspots.leadsTo', {name: label})}
                  onPress={() => setSelectedIndex(index)}
                />
              ))}
              {canAdd && (
                <MenuRow
                  color="primary"
                  icon="add"
                  label={t('editors.hotspots.add')}
                  trailing={null}
                  onPress={() => addHotspot({yaw: 0, pitch: 0})}
                />
              )}
            </MenuSection>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({viewer: {height: '42%'}});
