import type {ImportProgress} from '@townbell/domain/imports/importResult';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useFormatter} from '../../../ui/format/useFormatter';
import {ProgressBar} from '../../../ui/ProgressBar';
import {StackScreen} from '../../../ui/screens/StackScreen';
import {Spinner} from '../../../ui/Spinner';
import {Stack} from '../../../ui/Stack';
import {EmptyState} from '../../../ui/states/EmptyState';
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
      <EmptyState
        icon="cloud-upload-outline"
        title={phaseLabel}
        message={t(
          isDryRun ? 'imports.facts.preview' : 'imports.keepsRunning',
        )}>
        {totalCount > 0 ? (
          <Stack gap="sm" style={styles.progress}>
            <ProgressBar
              accessibilityLabel={phaseLabel}
              progress={completedCount / totalCount}
            />
            <Text variant="smallStrong" align="center">
              {t('imports.progressCount', {
                completed: formatNumber(completedCount),
                total: formatNumber(totalCount),
              })}
            </Text>
          </Stack>
        ) : (
          <Spinner />
        )}
      </EmptyState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({progress: {alignSelf: 'stretch'}});
