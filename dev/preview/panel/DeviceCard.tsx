import {Card, Segments} from './controls';
import type {PhoneProps} from './usePhoneFrame';

export interface Display {
  width: number;
  colorScheme: 'light' | 'dark';
}

interface DeviceCardProps extends PhoneProps {
  display: Display;
  onDisplayChange: (display: Display) => void;
  onRestart: () => Promise<void>;
}

export function DeviceCard({
  phone,
  state: {settings},
  display,
  onDisplayChange,
  onRestart,
}: DeviceCardProps) {
  return (
    <Card icon="phone-portrait" title="Device">
      <Segments
        label="System"
        value={settings.os}
        options={[
          ['ios', 'iOS'],
          ['android', 'Android'],
        ]}
        onChange={os => phone.updateSettings({os}).then(onRestart)}
      />
      <Segments
        label="Language"
        value={settings.languageTag}
        options={[
          ['en-GB', 'English'],
          ['de-DE', 'Deutsch'],
        ]}
        onChange={languageTag => phone.updateSettings({languageTag})}
      />
      <Segments
        label="Appearance"
        value={display.colorScheme}
        options={[
          ['light', 'Light'],
          ['dark', 'Dark'],
        ]}
        onChange={colorScheme => onDisplayChange({...display, colorScheme})}
      />
      <Segments
        label="Width"
        value={display.width}
        options={[
          [390, '390 pt'],
          [320, '320 pt'],
        ]}
        onChange={width => onDisplayChange({...display, width})}
      />
      <Segments
        label="Text size"
        value={settings.fontScale}
        options={[
          [1, '100%'],
          [1.5, '150%'],
          [2, '200%'],
        ]}
        onChange={fontScale => phone.updateSettings({fontScale})}
      />
    </Card>
  );
}
