import type {PanoramaTour} from '@townbell/domain/content/tour';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {useContentItem} from '../../services/content/useContentItem';
import {ChipRow} from '../../ui/ChipRow';
import {BottomPanel} from '../../ui/screens/BottomPanel';
import {FallbackScreen} from '../../ui/screens/FallbackScreen';
import {FloatingHeader} from '../../ui/screens/FloatingHeader';
import {Screen} from '../../ui/screens/Screen';
import {StatusBarScrim} from '../../ui/screens/StatusBarScrim';
import {Stack} from '../../ui/Stack';
import {LiveText} from '../../ui/LiveText';
import {Text} from '../../ui/Text';
import {PanoramaViewer} from './PanoramaViewer';
import {SceneButton} from './SceneButton';
import {getSceneLabel, getViewerHotspots} from './sceneLabels';
import type {PanoramaDirection} from './viewerMessages';

export function TourViewScreen({route}: RootScreenProps<'TourView'>) {
  const tourQuery = useContentItem('tour', route.params.tourId);

  if (tourQuery.isError || !tourQuery.data)
    return <FallbackScreen query={tourQuery} />;
  return <TourView key={tourQuery.data.id} tour={tourQuery.data} />;
}

function TourView({tour: {name, scenes}}: {tour: PanoramaTour}) {
  const {t} = useTranslation();
  const [sceneId, setSceneId] = useState<string>();
  const [focus, setFocus] = useState<PanoramaDirection>();
  const scene = scenes.find(({id}) => id === sceneId) ?? scenes[0];
  if (!scene) return null;
  const title = getSceneLabel(scenes, scene.id, t);
  const hasSeveralScenes = scenes.length > 1;

  function showScene(id: string | undefined): void {
    setSceneId(id);
    setFocus(undefined);
  }

  return (
    <Screen>
      <StatusBarScrim />
      <FloatingHeader />
      <PanoramaViewer
        accessibilityLabel={t('tours.viewer')}
        imageUrl={scene.imageUrl}
        hotspots={getViewerHotspots(scenes, scene, t)}
        hint={sceneId === undefined ? t('tours.dragHint') : undefined}
        focus={focus}
        onPress={setFocus}
        onHotspotPress={index =>
          showScene(scene.hotspots[index]?.targetSceneId)
        }
      />
      <BottomPanel>
        <Stack gap="xxs" gutter>
          <LiveText variant="title" headingLevel={1}>
            {title}
          </LiveText>
          <Text variant="small" color="textSecondary">
            {name}
          </Text>
        </Stack>
        {hasSeveralScenes && (
          <ChipRow accessibilityLabel={t('tours.scenes')}>
            {scenes.map(({id, imageUrl}) => (
              <SceneButton
                key={id}
                label={getSceneLabel(scenes, id, t)}
                imageUrl={imageUrl}
                isSelected={id === scene.id}
                onPress={() => showScene(id)}
              />
            ))}
          </ChipRow>
        )}
      </BottomPanel>
    </Screen>
  );
}
