import type {
  HistoryEntry,
  StaffHistoryEntry,
} from '@townbell/domain/reports/reportHistory';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Tone} from '../../styles/colors';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {joinDetails} from '../../ui/format/joinDetails';
import {useFormatter} from '../../ui/format/useFormatter';
import {GlyphTile} from '../../ui/GlyphTile';
import type {IconName} from '../../ui/Icon';
import {Row, Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {REPORT_STATUS_GLYPHS} from './ReportStatusBadge';

type Entry = HistoryEntry | StaffHistoryEntry;

function describeEntry(
  entry: Entry,
  t: TFunction,
): {title: string; icon: IconName; tone: Tone} {
  switch (entry.type) {
    case 'status':
      return {
        title: t(`reports.statuses.${entry.status}`),
        ...REPORT_STATUS_GLYPHS[entry.status],
      };
    case 'reply':
      return {
        title: t('reports.history.reply'),
        icon: 'chatbubble',
        tone: 'primary',
      };
    case 'note':
      return {
        title: t('reports.history.note'),
        icon: 'lock-closed',
        tone: 'warning',
      };
    case 'forward':
      return {
        title: t('reports.history.forward', {email: entry.recipientEmail}),
        icon: 'arrow-redo',
        tone: 'neutral',
      };
    case 'erasure':
      return {
        title: t('reports.history.erasure'),
        icon: 'trash',
        tone: 'neutral',
      };
  }
}

function HistoryRow({entry, isLast}: {entry: Entry; isLast: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatRelativeDateTime} = useFormatter();
  const {title, ...glyph} = describeEntry(entry, t);
  const authorName = 'authorName' in entry ? entry.authorName : null;

  return (
    <Row role="listitem" gap="md" align="stretch">
      <Stack gap="none" align="center">
        <GlyphTile {...glyph} size={30} isRound />
        {!isLast && <View style={styles.line} />}
      </Stack>
      <Stack gap="none" fill style={!isLast && styles.spaced}>
        <Text variant="smallStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(formatRelativeDateTime(entry.createdAt), authorName)}
        </Text>
        {'text' in entry && entry.text ? (
          <View style={styles.message}>
            <Text selectable>{entry.text}</Text>
          </View>
        ) : null}
      </Stack>
    </Row>
  );
}

/** A timeline in the order of `entries`, for the reporter or for staff. It belongs in a Panel. */
export function ReportHistory({entries}: {entries: readonly Entry[]}) {
  return (
    <View role="list">
      {entries.map((entry, index) => (
        <HistoryRow
          key={entry.id}
          entry={entry}
          isLast={index === entries.length - 1}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  line: {flex: 1, width: 2, backgroundColor: colors.divider},
  spaced: {paddingBottom: spacing.lg},
  message: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
}));
