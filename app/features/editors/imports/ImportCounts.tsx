import type {ImportResult} from '@townbell/domain/imports/importResult';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../ui/Card';
import {useFormatter} from '../../../ui/format/useFormatter';
import {Row} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';

export function ImportCounts({result}: {result: ImportResult}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const counts = [
    {name: 'created', count: result.createdCount, color: 'success'},
    {name: 'updated', count: result.updatedCount, color: 'info'},
    {name: 'unchanged', count: result.unchangedCount, color: 'text'},
    {name: 'skipped', count: result.skippedRows.length, color: 'warning'},
    {name: 'removed', count: result.removedCount, color: 'danger'},
  ] as const;

  return (
    <Row gap="sm" align="stretch" wrap>
      {counts
        .filter(({name, count}) => name !== 'removed' || count > 0)
        .map(({name, count, color}) => (
          <Card key={name} style={styles.card}>
            <View accessible>
              <Text
                variant="largeTitle"
                headingLevel={null}
                color={count > 0 ? color : 'textSecondary'}>
                {formatNumber(count)}
              </Text>
              <Text variant="small" color="textSecondary">
                {t(`imports.counts.${name}`)}
              </Text>
            </View>
          </Card>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1, minWidth: '48.5%'}});
