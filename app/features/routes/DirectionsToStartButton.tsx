import type {Coordinates} from '@townbell/domain/geo/coordinates';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../ui/Button';
import {useDirections} from '../../ui/links/useDirections';

export function DirectionsToStartButton({
  name,
  start: {lat, lon},
}: {
  name: string;
  start: Coordinates;
}) {
  const {t} = useTranslation();
  const {onPress} = useDirections({name, lat, lon});
  return (
    <Button
      variant="text"
      style={styles.button}
      icon="flag-outline"
      label={t('routes.directionsToStart')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({button: {alignSelf: 'flex-start'}});
