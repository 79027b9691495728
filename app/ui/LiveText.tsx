import {useState} from 'react';

import {Text, type TextProps} from './Text';
import {useAnnouncement} from './useAnnouncement';

/** Text that screen readers speak when it changes, but not when it first appears. */
export function LiveText(textProps: TextProps & {children: string}) {
  const [initialText] = useState(textProps.children);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && textProps.children !== initialText) setHasChanged(true);
  useAnnouncement(hasChanged ? textProps.children : null);

  return <Text {...textProps} />;
}
