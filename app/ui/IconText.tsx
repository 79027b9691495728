import {Icon, type IconName} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

/** A secondary line with a leading glyph, such as an event's venue. */
export function IconText({icon, text}: {icon: IconName; text: string}) {
  return (
    <Row gap="xs">
      <Icon isInline name={icon} size={15} color="textSecondary" />
      <Text variant="small" color="textSecondary" numberOfLines={2}>
        {text}
      </Text>
    </Row>
  );
}
