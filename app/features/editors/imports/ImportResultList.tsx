import type {RowIssue} from '@townbell/domain/imports/importIssue';
import type {ImportResult} from '@townbell/domain/imports/importResult';
import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../ui/Card';
import {joinDetails} from '../../../ui/format/joinDetails';
import {IconText} from '../../../ui/IconText';
import {ItemList} from '../../../ui/lists/ItemList';
import {SegmentedControl} from '../../../ui/SegmentedControl';
import {Text} from '../../../ui/Text';
import {getIssueMessage} from './getIssueMessage';
import {ImportCounts} from './ImportCounts';

const ISSUE_LISTS = ['skippedRows', 'warnings'] as const;

/** The counts of a run above its skipped entries or its warnings. */
export function ImportResultList({
  result,
  notice,
}: {
  result: ImportResult;
  notice: ReactNode;
}) {
  const {t} = useTranslation();
  const [listName, setListName] = useState<(typeof ISSUE_LISTS)[number]>(
    result.skippedRows.length > 0 ? 'skippedRows' : 'warnings',
  );
  const issues = useMemo(
    () =>
      result[listName].map((issue, index) => ({
        ...issue,
        id: `${listName}-${index}`,
      })),
    [result, listName],
  );
  const options = ISSUE_LISTS.filter(name => result[name].length > 0).map(
    value => ({
      value,
      label: t(`imports.lists.${value}`, {total: result[value].length}),
    }),
  );

  function renderIssue(issue: RowIssue) {
    return (
      <Card gap="xxs">
        <Text variant="smallStrong" numberOfLines={2}>
          {joinDetails(
            t(`imports.positions.${result.positionUnit}`, {
              position: issue.sourcePosition,
            }),
            issue.label,
          )}
        </Text>
        <Text variant="small" color="textSecondary">
          {getIssueMessage(issue, t)}
        </Text>
      </Card>
    );
  }

  return (
    <ItemList
      items={issues}
      renderItem={renderIssue}
      header={
        <>
          {notice}
          <ImportCounts result={result} />
          {options.length > 1 && (
            <SegmentedControl
              accessibilityLabel={t('imports.lists.label')}
              options={options}
              value={listName}
              onChange={setListName}
            />
          )}
          {options.length === 1 && (
            <Text variant="heading">{options[0]?.label}</Text>
          )}
        </>
      }
      emptyState={
        <IconText
          icon="checkmark-circle-outline"
          text={t('imports.noIssues')}
        />
      }
    />
  );
}
