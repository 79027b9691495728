import type {Hotspot} from '@townbell/domain/content/tour';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../ui/Button';
import {Chip} from '../../../ui/Chip';
import {ChipGroup} from '../../../ui/ChipGroup';
import {Field} from '../../../ui/forms/Field';
import {IconButton} from '../../../ui/IconButton';
import type {Option} from '../../../ui/option';
import {Row} from '../../../ui/Stack';
import {useAnnouncement} from '../../../ui/useAnnouncement';
import {moveHotspot} from './sceneEditing';

const STEPS = [
  {name: 'left', icon: 'arrow-back', yaw: -10, pitch: 0},
  {name: 'up', icon: 'arrow-up', yaw: 0, pitch: 5},
  {name: 'down', icon: 'arrow-down', yaw: 0, pitch: -5},
  {name: 'right', icon: 'arrow-forward', yaw: 10, pitch: 0},
] as const;

interface HotspotControlsProps {
  hotspot: Hotspot;
  targetOptions: Option<string>[];
  onChange: (hotspot: Hotspot) => void;
  onRemove: () => void;
}

/** Edits a hotspot without any gesture in the viewer. */
export function HotspotControls({
  hotspot,
  targetOptions,
  onChange,
  onRemove,
}: HotspotControlsProps) {
  const {t} = useTranslation();
  const positionText = t('editors.hotspots.position', {
    yaw: Math.round(hotspot.yaw),
    pitch: Math.round(hotspot.pitch),
  });
  useAnnouncement(positionText);

  return (
    <>
      <Field label={t('editors.hotspots.target')}>
        <ChipGroup
          role="radiogroup"
          accessibilityLabel={t('editors.hotspots.target')}>
          {targetOptions.map(({value, label}) => (
            <Chip
              key={value}
              variant="input"
              label={label}
              isSelected={value === hotspot.targetSceneId}
              onPress={() => onChange({...hotspot, targetSceneId: value})}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field
        label={t('portal.fields.lat')}
        labelDetail={positionText}
        hint={t('editors.hotspots.moveHint')}>
        <Row gap="md">
          {STEPS.map(step => (
            <IconButton
              key={step.name}
              variant="floating"
              icon={step.icon}
              accessibilityLabel={t(`editors.hotspots.steps.${step.name}`)}
              onPress={() => onChange(moveHotspot(hotspot, step))}
            />
          ))}
        </Row>
      </Field>
      <Button
        variant="text"
        color="danger"
        icon="trash-outline"
        label={t('editors.hotspots.remove')}
        onPress={onRemove}
      />
    </>
  );
}
