import type {IconName} from './Icon';
import {MenuRow} from './MenuRow';

interface InfoRowProps {
  icon: IconName;
  text: string;
  description?: string;
  /** Shows the text as a link. */
  onPress?: () => void;
}

/** A fact of a detail screen, such as an address or a phone number, inside a MenuSection. */
export function InfoRow({text, ...rowProps}: InfoRowProps) {
  return (
    <MenuRow
      role="link"
      label={text}
      color={rowProps.onPress ? 'primary' : 'text'}
      trailing={null}
      {...rowProps}
    />
  );
}
