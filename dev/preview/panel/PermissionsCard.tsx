import {Card, Segments} from './controls';
import type {PhoneProps} from './usePhoneFrame';

const PERMISSIONS = [
  ['location', 'Location'],
  ['camera', 'Camera'],
  ['notifications', 'Notifications'],
] as const;

export function PermissionsCard({phone, state: {settings}}: PhoneProps) {
  return (
    <Card icon="shield-checkmark" title="Permissions">
      {PERMISSIONS.map(([name, label]) => (
        <Segments
          key={name}
          label={label}
          value={settings.permissions[name]}
          options={[
            ['requestable', 'Ask'],
            ['granted', 'Allowed'],
            ['blocked', 'Denied'],
          ]}
          onChange={status =>
            phone.updateSettings({permissions: {[name]: status}})
          }
        />
      ))}
      <Segments
        label="Answer when asked"
        value={settings.promptAnswer}
        options={[
          ['granted', 'Allow'],
          ['blocked', 'Deny'],
        ]}
        onChange={promptAnswer => phone.updateSettings({promptAnswer})}
      />
    </Card>
  );
}
