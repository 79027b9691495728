import {StyleSheet, View} from 'react-native';

import type {Tone} from '../styles/colors';
import {spacing} from '../styles/tokens';
import type {Action} from './action';
import {Button} from './Button';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Row, Stack} from './Stack';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Announces the message to screen readers when it appears. */
  isAlert?: boolean;
  /** Makes the whole banner a button. Do not combine it with `action`. */
  onPress?: () => void;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  isAlert = false,
  onPress,
  action,
}: BannerProps) {
  useAnnouncement(isAlert ? message : null);

  return (
    <Card tone={tone} onPress={onPress}>
      <Row align="flex-start">
        <Icon isInline name={icon} color={tone} />
        <Stack gap="xxs" align="flex-start" fill>
          {title ? (
            <Text variant="smallStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text
            role={isAlert ? 'alert' : undefined}
            variant="small"
            color={title ? 'text' : tone}>
            {message}
          </Text>
          {action && (
            <Button
              variant="text"
              color={tone}
              style={styles.action}
              {...action}
            />
          )}
        </Stack>
        {onPress && (
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={18} color={tone} />
          </View>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: {marginTop: -spacing.sm, marginBottom: -spacing.md},
  chevron: {alignSelf: 'center'},
});
