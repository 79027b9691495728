import type {Route} from '@townbell/domain/content/route';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {spacing} from '../../styles/tokens';
import {RowCard} from '../../ui/RowCard';
import {Text} from '../../ui/Text';
import {RouteThumbnail} from './RouteThumbnail';
import {RouteTypeBadge} from './RouteTypeBadge';
import {useRouteFigures} from './useRouteFigures';

interface RouteRowProps {
  route: Route;
  /** Defaults to opening Route Detail. */
  onPress?: () => void;
}

export function RouteRow({route, onPress}: RouteRowProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {length, ascent} = useRouteFigures(route);

  return (
    <RowCard
      title={route.name}
      leading={<RouteThumbnail route={route} />}
      hasChevron
      onPress={
        onPress ??
        (() => navigation.navigate('RouteDetail', {routeId: route.id}))
      }>
      <View style={styles.figures}>
        <Text variant="smallStrong">{length}</Text>
        {ascent && (
          <Text variant="small" color="textSecondary">
            {t('routes.ascentOf', {ascent})}
          </Text>
        )}
      </View>
      <RouteTypeBadge type={route.type} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
