import type {Scene} from '@townbell/domain/content/tour';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {radius} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {IconButton} from '../../../ui/IconButton';
import {ContentImage} from '../../../ui/images/ContentImage';
import {Row} from '../../../ui/Stack';

interface SceneCardProps {
  scene: Scene;
  name: string;
  titleField: ReactNode;
  /** Absent while there is no other scene to lead to. */
  onEditHotspots?: () => void;
  /** Absent for the first scene. */
  onMoveUp?: () => void;
  onRemove: () => void;
}

export function SceneCard({
  scene,
  name,
  titleField,
  onEditHotspots,
  onMoveUp,
  onRemove,
}: SceneCardProps) {
  const {t} = useTranslation();
  const total = scene.hotspots.length;

  return (
    <Card gap="md">
      <ContentImage image={scene.imageUrl} style={styles.image} />
      {titleField}
      <Row gap="none" justify="flex-end" wrap>
        {onEditHotspots && (
          <Button
            fill
            variant="tinted"
            label={t('editors.hotspots.open', {total})}
            accessibilityLabel={t('editors.hotspots.openLabel', {name, total})}
            onPress={onEditHotspots}
          />
        )}
        <Row gap="none">
          {onMoveUp && (
            <IconButton
              icon="arrow-up"
              color="textSecondary"
              accessibilityLabel={t('editors.tours.moveUp', {name})}
              onPress={onMoveUp}
            />
          )}
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            accessibilityLabel={t('editors.tours.removeScene', {name})}
            onPress={onRemove}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: {aspectRatio: 2.5, borderRadius: radius.image},
});
