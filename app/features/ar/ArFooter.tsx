import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {FloatingPill} from '../../ui/FloatingPill';
import {useBottomInset} from '../../ui/screens/useBottomInset';
import type {Surroundings} from './useSurroundings';
import {useSurroundingsTexts} from './useSurroundingsTexts';

/** Over the camera image: the button for the list of places, or the reason why there are none. */
export function ArFooter({
  surroundings,
  onListPress,
}: {
  surroundings: Surroundings;
  onListPress: () => void;
}) {
  const {t} = useTranslation();
  const bottom = useBottomInset() + spacing.sm;
  const {summary, emptyNotice} = useSurroundingsTexts(surroundings);
  const {status, isImprecise} = surroundings;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.footer, {bottom}]}
      contentContainerStyle={styles.content}>
      {emptyNotice && (
        <Banner
          isAlert
          tone="primary"
          icon="location-outline"
          {...emptyNotice}
        />
      )}
      {status === 'locating' && (
        <FloatingPill
          variant="overlay"
          icon="locate"
          label={t('ar.locating')}
          style={styles.pill}
        />
      )}
      {status === 'ready' && isImprecise && (
        <Banner tone="warning" message={t('ar.imprecise')} />
      )}
      {status === 'ready' && (
        <FloatingPill
          variant="overlay"
          icon="list"
          label={summary}
          onPress={onListPress}
          style={styles.pill}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: {position: 'absolute', left: 0, right: 0, maxHeight: '70%'},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  pill: {alignSelf: 'center'},
});
