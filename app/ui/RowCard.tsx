import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

import {Card, type CardProps} from './Card';
import {Icon} from './Icon';
import {Row, Stack} from './Stack';
import {Text} from './Text';

interface RowCardProps extends Pick<
  CardProps,
  'onPress' | 'accessibilityLabel' | 'tone' | 'style'
> {
  title: string;
  subtitle?: string;
  /** A ContentImage, a GlyphTile or a badge. */
  leading?: ReactNode;
  /** Above the title, such as a discount badge. */
  overline?: ReactNode;
  /** Below the subtitle, such as a status badge. */
  children?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Below the row, at the card's full width. */
  footer?: ReactNode;
}

export function RowCard({
  title,
  subtitle,
  leading,
  overline,
  children,
  trailing,
  hasChevron = false,
  footer,
  ...cardProps
}: RowCardProps) {
  // Larger text gets more lines, so that it shows as many words.
  const lineFactor = Math.ceil(useWindowDimensions().fontScale);

  return (
    <Card {...cardProps}>
      <Row gap="md">
        {leading}
        <Stack gap="xs" fill>
          {overline}
          <Stack gap="xxs">
            <Text variant="bodyStrong" numberOfLines={3 * lineFactor}>
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="small"
                color="textSecondary"
                numberOfLines={2 * lineFactor}>
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          {children}
        </Stack>
        {trailing}
        {hasChevron && (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        )}
      </Row>
      {footer}
    </Card>
  );
}
