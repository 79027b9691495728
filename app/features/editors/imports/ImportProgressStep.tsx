import type {ImportProgress} from '@townbell/domain/imports/importResult';
import {useTranslation} from 'react-i18next';

import {useFormatter} from '../../../ui/format/useFormatter';
import {Panel} from '../../../ui/Panel';
import {ProgressBar} from '../../../ui/ProgressBar';
import {ScrollContent} from '../../../ui/screens/ScrollContent';
import {StackScreen} from '../../../ui/screens/StackScreen';
import {Spinner} from '../../../ui/Spinner';
import {Row} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {useAnnouncement} from '../../../ui/useAnnouncement';

interface ImportProgressStepProps {
  /** Null during the upload. */
  progress: ImportProgress | null;
  isDryRun: boolean;
}

export function ImportProgressStep({
  progress,
  isDryRun,
}: ImportProgressStepProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {
    phase = 'uploading',
    completedCount = 0,
    totalCount = 0,
  } = progress ?? {};
  const phaseLabel = t(
    `imports.phases.${isDryRun && phase === 'saving' ? 'comparing' : phase}`,
  );
  useAnnouncement(phaseLabel);

  return (
    <StackScreen title={t('imports.title')}>
      <ScrollContent>
        <Panel gap="md">
          <Row gap="md">
            <Spinner />
            <Text variant="bodyStrong" fill>
              {phaseLabel}
            </Text>
          </Row>
          <ProgressBar
            accessibilityLabel={phaseLabel}
            progress={totalCount > 0 ? completedCount / totalCount : 0}
          />
          {totalCount > 0 && (
            <Text variant="small">
              {t('imports.progressCount', {
                completed: formatNumber(completedCount),
                total: formatNumber(totalCount),
              })}
            </Text>
          )}
          <Text variant="small" color="textSecondary">
            {t(isDryRun ? 'imports.facts.preview' : 'imports.keepsRunning')}
          </Text>
        </Panel>
      </ScrollContent>
    </StackScreen>
  );
}
