import type {OwnReport} from '@townbell/domain/reports/report';
import {useTranslation} from 'react-i18next';

import {createThemedStyles} from '../../../styles/createThemedStyles';
import {useFormatter} from '../../../ui/format/useFormatter';
import {Icon} from '../../../ui/Icon';
import {Row, Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';

const MAX_STEP_COUNT = 4;

/** The latest status changes and the latest reply, for a card. */
export function ReportProgress({
  report: {history, staffReply},
}: {
  report: OwnReport;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatRelativeDate} = useFormatter();
  const steps = history
    .filter(entry => entry.type === 'status')
    .slice(-MAX_STEP_COUNT);

  return (
    <>
      {steps.length > 1 &&
        steps.map(({id, status, createdAt}) => (
          <Row key={id}>
            {status === 'rejected' ? (
              <Icon name="close-circle" color="danger" />
            ) : (
              <Icon name="checkmark-circle" color="success" />
            )}
            <Text variant="small" fill>
              {t(`reports.statuses.${status}`)}
            </Text>
            <Text variant="small" color="textSecondary">
              {formatRelativeDate(createdAt)}
            </Text>
          </Row>
        ))}
      {staffReply !== null && (
        <Stack gap="xs" style={styles.reply}>
          <Text variant="captionStrong" color="textSecondary">
            {t('reports.history.reply')}
          </Text>
          <Text variant="small" numberOfLines={5}>
            {staffReply}
          </Text>
        </Stack>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  reply: {
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
}));
