import type {ReactNode} from 'react';

import type {Tone} from '../../styles/colors';
import {GlyphTile} from '../../ui/GlyphTile';
import type {IconName} from '../../ui/Icon';
import {Panel} from '../../ui/Panel';
import {Row, Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';

interface StatusPanelProps {
  icon: IconName;
  tone: Tone;
  title: string;
  status: string;
  description: string;
  children: ReactNode;
}

export function StatusPanel({
  icon,
  tone,
  title,
  status,
  description,
  children,
}: StatusPanelProps) {
  return (
    <Panel gap="md">
      <Row gap="md">
        <GlyphTile icon={icon} tone={tone} size={48} isRound />
        <Stack gap="none" fill>
          <Text variant="heading">{title}</Text>
          <Text
            variant="smallStrong"
            color={tone === 'success' ? 'success' : 'textSecondary'}>
            {status}
          </Text>
        </Stack>
      </Row>
      <Text variant="small" color="textSecondary">
        {description}
      </Text>
      {children}
    </Panel>
  );
}
