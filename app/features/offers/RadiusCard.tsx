import Slider from '@react-native-community/slider';
import {
  MAX_OFFER_RADIUS_KM,
  MIN_OFFER_RADIUS_KM,
} from '@townbell/domain/offers/nearbyOffers';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useTheme} from '../../styles/theme';
import {MIN_TOUCH_TARGET, spacing} from '../../styles/tokens';
import {Card} from '../../ui/Card';
import {useFormatter} from '../../ui/format/useFormatter';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Stack';
import {LiveText} from '../../ui/LiveText';
import {Text} from '../../ui/Text';

const RADIUS_STEP_KM = 0.5;

interface RadiusCardProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

/** The two buttons and a tap on the track change the radius without dragging. */
export function RadiusCard({radiusKm, onChange}: RadiusCardProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatKilometers} = useFormatter();

  return (
    <Card padding="lg" gap="none">
      <Row justify="space-between" wrap>
        <Text variant="bodyStrong">{t('offers.radius.label')}</Text>
        <LiveText variant="heading" headingLevel={null} color="primary">
          {formatKilometers(radiusKm)}
        </LiveText>
      </Row>
      <Row gap="none" style={styles.controls}>
        <IconButton
          icon="remove-circle-outline"
          color="primary"
          accessibilityLabel={t('offers.radius.decrease')}
          isDisabled={radiusKm <= MIN_OFFER_RADIUS_KM}
          onPress={() => onChange(radiusKm - RADIUS_STEP_KM)}
        />
        <Slider
          accessibilityLabel={t('offers.radius.label')}
          accessibilityValue={{text: formatKilometers(radiusKm)}}
          // In metres, because React Native accepts only integers here.
          aria-valuemin={MIN_OFFER_RADIUS_KM * 1000}
          aria-valuemax={MAX_OFFER_RADIUS_KM * 1000}
          aria-valuenow={radiusKm * 1000}
          aria-valuetext={formatKilometers(radiusKm)}
          minimumValue={MIN_OFFER_RADIUS_KM}
          maximumValue={MAX_OFFER_RADIUS_KM}
          step={RADIUS_STEP_KM}
          value={radiusKm}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.inputBorder}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          icon="add-circle-outline"
          color="primary"
          accessibilityLabel={t('offers.radius.increase')}
          isDisabled={radiusKm >= MAX_OFFER_RADIUS_KM}
          onPress={() => onChange(radiusKm + RADIUS_STEP_KM)}
        />
      </Row>
      <Row justify="space-between" style={styles.bounds}>
        {[MIN_OFFER_RADIUS_KM, MAX_OFFER_RADIUS_KM].map(boundKm => (
          <Text key={boundKm} variant="caption" color="textSecondary">
            {formatKilometers(boundKm)}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Aligns the icons, not their touch targets, with the card's text.
  controls: {marginHorizontal: -spacing.md},
  slider: {flex: 1, height: MIN_TOUCH_TARGET},
  bounds: {marginTop: -spacing.sm},
});
