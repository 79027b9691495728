import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {Button} from '../../../ui/Button';
import {IconButton} from '../../../ui/IconButton';

/** Larger text leaves no room for the label beside the tab's title. */
const MAX_LABEL_FONT_SCALE = 1.2;

export function MyReportsButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const label = t('reports.list.title');

  if (fontScale <= MAX_LABEL_FONT_SCALE)
    return <Button variant="text" label={label} onPress={onPress} />;
  return (
    <IconButton
      variant="floating"
      icon="file-tray-full-outline"
      color="primary"
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}
