import {
  MAX_SCENE_COUNT,
  type Scene,
  type TourInput,
} from '@townbell/domain/content/tour';
import {useState} from 'react';
import {type UseFormReturn, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {usePlatform} from '../../../platform/PlatformContext';
import {Field} from '../../../ui/forms/Field';
import {TextField} from '../../../ui/forms/TextField';
import {BottomSheet} from '../../../ui/sheets/BottomSheet';
import {useConfirm} from '../../../ui/sheets/useConfirm';
import {showToast} from '../../../ui/showToast';
import {useImageUpload} from '../../portal/images/useImageUpload';
import {getSceneLabel} from '../../tours/sceneLabels';
import {UploadTile} from '../UploadTile';
import {HotspotEditor} from './HotspotEditor';
import {SceneCard} from './SceneCard';
import {moveSceneUp, removeScene} from './sceneEditing';

export function ScenesField({form}: {form: UseFormReturn<TourInput>}) {
  const {t} = useTranslation();
  const {device, photos} = usePlatform();
  const confirm = useConfirm();
  const {control} = form;
  const {isSubmitted} = useFormState({control});
  const scenes = useWatch({control, name: 'scenes'});
  const [editedSceneId, setEditedSceneId] = useState<string | null>(null);
  const editedScene = scenes.find(scene => scene.id === editedSceneId);
  const requiredMessage =
    isSubmitted && scenes.length === 0
      ? t('editors.tours.scenesRequired')
      : undefined;

  function setScenes(nextScenes: Scene[]) {
    form.setValue('scenes', nextScenes, {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  const upload = useImageUpload({
    kind: 'staff',
    imageKind: 'panorama',
    pickPhotos: () =>
      photos.pickPhotos('gallery', MAX_SCENE_COUNT - scenes.length),
    onUploaded: imageUrl =>
      setScenes([
        ...form.getValues('scenes'),
        {id: device.createUuid(), title: '', imageUrl, hotspots: []},
      ]),
  });

  async function requestRemoval(sceneId: string, name: string) {
    const isConfirmed = await confirm({
      title: t('editors.tours.removeSceneTitle', {name}),
      message: t('editors.tours.removeSceneMessage'),
      confirmLabel: t('editors.tours.remove'),
      isDestructive: true,
    });
    if (isConfirmed) setScenes(removeScene(form.getValues('scenes'), sceneId));
  }

  function moveUp(index: number) {
    setScenes(moveSceneUp(scenes, index));
    showToast(t('editors.tours.moved', {number: index}), 'info');
  }

  function renderScene(scene: Scene, index: number) {
    const name = getSceneLabel(scenes, scene.id, t);
    return (
      <SceneCard
        key={`${index}-${scene.id}`}
        scene={scene}
        name={name}
        titleField={
          <TextField
            isOptional
            control={control}
            name={`scenes.${index}.title`}
            label={t('editors.tours.sceneTitle', {number: index + 1})}
          />
        }
        onEditHotspots={
          scenes.length > 1 ? () => setEditedSceneId(scene.id) : undefined
        }
        onMoveUp={index > 0 ? () => moveUp(index) : undefined}
        onRemove={() => void requestRemoval(scene.id, name)}
      />
    );
  }

  return (
    <Field
      label={t('portal.fields.scenes')}
      labelDetail={t('editors.upTo', {limit: MAX_SCENE_COUNT})}
      hint={t('editors.tours.scenesHint')}
      errorMessage={upload.errorMessage ?? requiredMessage}>
      {scenes.map(renderScene)}
      {scenes.length < MAX_SCENE_COUNT && (
        <UploadTile
          icon="images-outline"
          title={t('editors.tours.addScenes')}
          description={t('editors.tours.addScenesHint')}
          isPending={upload.isUploading}
          onPress={upload.addImages}
        />
      )}
      {editedScene && (
        <BottomSheet
          isFullHeight
          isVisible
          title={getSceneLabel(scenes, editedScene.id, t)}
          onClose={() => setEditedSceneId(null)}>
          <HotspotEditor
            scenes={scenes}
            scene={editedScene}
            onChange={hotspots =>
              setScenes(
                scenes.map(scene =>
                  scene === editedScene ? {...scene, hotspots} : scene,
                ),
              )
            }
            onClose={() => setEditedSceneId(null)}
          />
        </BottomSheet>
      )}
    </Field>
  );
}
