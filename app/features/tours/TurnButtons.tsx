import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Badge} from '../../ui/Badge';
import {IconButton} from '../../ui/IconButton';
import {Row, Stack} from '../../ui/Stack';
import type {TurnDirection} from './viewerMessages';

interface TurnButtonsProps {
  hint?: string;
  onTurn: (direction: TurnDirection) => void;
}

/** Turns a panorama without dragging (WCAG 2.5.7). It lies over the bottom edge of its parent. */
export function TurnButtons({hint, onTurn}: TurnButtonsProps) {
  const {t} = useTranslation();

  return (
    <Row gutter justify="space-between" style={styles.row}>
      <IconButton
        variant="floating"
        icon="arrow-back"
        accessibilityLabel={t('tours.turnLeft')}
        onPress={() => onTurn('left')}
      />
      {hint ? (
        <Stack style={styles.hint}>
          <Badge tone="overlay" icon="move" label={hint} />
        </Stack>
      ) : null}
      <IconButton
        variant="floating"
        icon="arrow-forward"
        accessibilityLabel={t('tours.turnRight')}
        onPress={() => onTurn('right')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.xl + spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: {flexShrink: 1, pointerEvents: 'none'},
});
