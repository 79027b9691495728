import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {Card} from '../../ui/Card';
import {GlyphTile} from '../../ui/GlyphTile';
import {ScrollContent} from '../../ui/screens/ScrollContent';
import {SectionHeader} from '../../ui/SectionHeader';
import {Row} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {usePlaceCategoryOptions} from '../../ui/usePlaceCategoryOptions';

const MIN_TILE_WIDTH = 130;

/** Offers the place categories as queries while the field is empty. */
export function SearchSuggestions({
  onSelect,
}: {
  onSelect: (query: string) => void;
}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const categoryOptions = usePlaceCategoryOptions();

  return (
    <ScrollContent>
      <SectionHeader title={t('search.suggestions')} />
      <Row gap="md" align="stretch" wrap>
        {categoryOptions.map(({value, label}) => (
          <Card
            key={value}
            onPress={() => onSelect(label)}
            style={[styles.tile, {flexBasis: MIN_TILE_WIDTH * fontScale}]}>
            <GlyphTile category={value} size={44} isRound />
            <Text variant="smallStrong">{label}</Text>
          </Card>
        ))}
      </Row>
      <Text variant="small" color="textSecondary">
        {t('search.hint')}
      </Text>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({tile: {flexGrow: 1}});
