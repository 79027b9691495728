import {
  type Coordinates,
  offsetCoordinates,
} from '@townbell/domain/geo/coordinates';
import {useTranslation} from 'react-i18next';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {IconButton} from '../IconButton';
import {Row} from '../Stack';

const STEP_M = 10;
const STEPS = [
  {direction: 'west', icon: 'arrow-back', offset: {eastM: -STEP_M}},
  {direction: 'north', icon: 'arrow-up', offset: {northM: STEP_M}},
  {direction: 'south', icon: 'arrow-down', offset: {northM: -STEP_M}},
  {direction: 'east', icon: 'arrow-forward', offset: {eastM: STEP_M}},
] as const;

interface PinStepButtonsProps {
  pin: Coordinates;
  onMove: (pin: Coordinates) => void;
}

/** Moves the pin without a map gesture. */
export function PinStepButtons({pin, onMove}: PinStepButtonsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.bar}>
      {STEPS.map(({direction, icon, offset}) => (
        <IconButton
          key={direction}
          icon={icon}
          accessibilityLabel={t(`pin.move.${direction}`, {meters: STEP_M})}
          onPress={() => onMove(offsetCoordinates(pin, offset))}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors, radius, shadows}) => ({
  bar: {
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
