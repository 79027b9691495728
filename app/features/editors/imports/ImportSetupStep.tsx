import {
  MAX_IMPORT_ENTRY_COUNT,
  MAX_IMPORT_FILE_MB,
} from '@townbell/domain/imports/importRequest';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../ui/Button';
import {joinDetails} from '../../../ui/format/joinDetails';
import {useFormatter} from '../../../ui/format/useFormatter';
import {GlyphTile} from '../../../ui/GlyphTile';
import {InfoRow} from '../../../ui/InfoRow';
import {MenuSection} from '../../../ui/MenuSection';
import {RowCard} from '../../../ui/RowCard';
import {FormContent} from '../../../ui/screens/FormContent';
import {StackScreen} from '../../../ui/screens/StackScreen';
import {SegmentedControl} from '../../../ui/SegmentedControl';
import {UploadTile} from '../UploadTile';
import {ColumnMapping} from './ColumnMapping';
import {ImportFailureBanner} from './ImportFailureBanner';
import {IMPORT_KINDS} from './importForm';
import {ImportOptionFields} from './ImportOptionFields';
import type {ImportSetup} from './useImportSetup';

export function ImportSetupStep({setup}: {setup: ImportSetup}) {
  const {t} = useTranslation();
  const {formatByteSize, formatNumber} = useFormatter();
  const {control, kind, file, table} = setup;

  return (
    <StackScreen
      title={t('imports.title')}
      bottomBar={
        <Button
          fill
          label={t('imports.preview')}
          isDisabled={!file}
          onPress={setup.startDryRun}
        />
      }>
      <FormContent>
        <SegmentedControl
          accessibilityLabel={t('imports.kind')}
          options={IMPORT_KINDS.map(value => ({
            value,
            label: t(`editors.${value}.title`),
          }))}
          value={kind}
          onChange={setup.setKind}
        />
        {file ? (
          <RowCard
            hasChevron
            title={file.name}
            subtitle={joinDetails(
              formatByteSize(file.sizeBytes),
              t('imports.changeFile'),
            )}
            leading={
              <GlyphTile
                icon="document-text-outline"
                tone="primary"
                size={48}
              />
            }
            onPress={setup.chooseFile}
          />
        ) : (
          <UploadTile
            icon="document-attach-outline"
            title={t('imports.chooseFile')}
            description={t(`imports.formats.${kind}`)}
            onPress={setup.chooseFile}
          />
        )}
        <ImportFailureBanner run={setup.dryRun} />
        <ImportOptionFields control={control} kind={kind} />
        {table && <ColumnMapping control={control} table={table} />}
        <MenuSection>
          <InfoRow icon="eye-outline" text={t('imports.facts.preview')} />
          <InfoRow icon="repeat" text={t('imports.facts.repeat')} />
          <InfoRow
            icon="speedometer-outline"
            text={t('imports.facts.limits', {
              limitMb: MAX_IMPORT_FILE_MB,
              limit: formatNumber(MAX_IMPORT_ENTRY_COUNT),
            })}
          />
        </MenuSection>
      </FormContent>
    </StackScreen>
  );
}
