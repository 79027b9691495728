import {Icon} from '../Icon';
import {Row} from '../Stack';
import {Text} from '../Text';

export function FieldMessage({message}: {message: string}) {
  return (
    <Row gap="xs" align="flex-start">
      <Icon isInline name="alert-circle" size={18} color="danger" />
      <Text role="alert" variant="small" color="danger" fill>
        {message}
      </Text>
    </Row>
  );
}
