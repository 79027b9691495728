import {PLACE_COLUMN_FIELDS} from '@townbell/domain/imports/importRequest';
import type {ImportTable} from '@townbell/domain/imports/importTable';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../ui/Button';
import {SelectField} from '../../../ui/forms/SelectField';
import {Panel} from '../../../ui/Panel';
import {Text} from '../../../ui/Text';
import type {ImportControl} from './importForm';

const MAIN_FIELDS = ['name', 'lat', 'lon'] as const;

/** Shows which column of the file fills each field, and lets the user choose another. */
export function ColumnMapping({
  control,
  table,
}: {
  control: ImportControl;
  table: ImportTable;
}) {
  const {t} = useTranslation();
  const [areAllVisible, setAreAllVisible] = useState(false);
  const headerOptions = table.headers.map(header => ({
    value: header,
    label: header,
  }));
  const fields = areAllVisible
    ? [...new Set([...MAIN_FIELDS, ...PLACE_COLUMN_FIELDS])]
    : MAIN_FIELDS;

  return (
    <Panel title={t('imports.columns.title')} gap="md">
      <Text variant="small" color="textSecondary">
        {t('imports.columns.hint')}
      </Text>
      {fields.map(field => {
        const header = table.recognizedHeaders[field];
        const label =
          header === undefined
            ? t('imports.columns.notFound')
            : t('imports.columns.recognized', {header});
        return (
          <SelectField
            key={field}
            control={control}
            name={`columns.${field}`}
            label={t(`imports.columns.fields.${field}`)}
            options={[{value: null, label}, ...headerOptions]}
          />
        );
      })}
      {!areAllVisible && (
        <Button
          variant="text"
          label={t('imports.columns.showAll')}
          onPress={() => setAreAllVisible(true)}
        />
      )}
    </Panel>
  );
}
