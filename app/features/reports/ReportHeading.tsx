import type {ReportCategory} from '@townbell/domain/reports/reportInput';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../styles/tokens';
import {GlyphTile} from '../../ui/GlyphTile';
import {Row, Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {REPORT_CATEGORY_ICONS} from './reportCategoryIcons';
import {type DisplayedStatus, ReportStatusBadge} from './ReportStatusBadge';

interface ReportHeadingProps {
  category: ReportCategory;
  status: DisplayedStatus;
  /** Replaces the reporter's name for `status`. */
  statusLabel?: string;
  subtitle: string;
}

/** The top of a report's card. The badge moves below the text where the row is too narrow. */
export function ReportHeading({
  category,
  status,
  statusLabel,
  subtitle,
}: ReportHeadingProps) {
  const {t} = useTranslation();
  return (
    <Row gap="md" align="flex-start">
      <GlyphTile icon={REPORT_CATEGORY_ICONS[category]} size={42} isRound />
      <Row fill wrap gap="xs" justify="space-between">
        <Stack gap="none" style={styles.texts}>
          <Text variant="bodyStrong">
            {t(`reports.categories.${category}`)}
          </Text>
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        </Stack>
        <ReportStatusBadge status={status} label={statusLabel} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: {flexShrink: 1, paddingRight: spacing.xs},
});
