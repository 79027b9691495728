import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {Card} from '../../ui/Card';
import {GlyphTile} from '../../ui/GlyphTile';
import {Row} from '../../ui/Stack';
import {Text} from '../../ui/Text';

const SHORTCUTS = [
  {name: 'saved', screen: 'Saved', icon: 'heart', tone: 'primary'},
  {name: 'offers', screen: 'OffersNearby', icon: 'pricetag', tone: 'warning'},
  {name: 'routes', screen: 'RouteList', icon: 'trail-sign', tone: 'success'},
  {name: 'tours', screen: 'TourList', icon: 'globe', tone: 'info'},
] as const;

/** Above this font scale, a label no longer fits half a row. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

export function ShortcutGrid() {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {fontScale} = useWindowDimensions();
  const tileStyle =
    fontScale > MAX_TWO_COLUMN_FONT_SCALE ? styles.fullRow : styles.halfRow;

  return (
    <Row gap="md" align="stretch" wrap>
      {SHORTCUTS.map(({name, screen, icon, tone}) => (
        <Card
          key={name}
          style={tileStyle}
          onPress={() => navigation.navigate(screen)}>
          <GlyphTile icon={icon} tone={tone} size={44} isRound />
          <Text variant="bodyStrong">{t(`more.shortcuts.${name}`)}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfRow: {flexBasis: '40%', flexGrow: 1},
  fullRow: {flexBasis: '100%'},
});
