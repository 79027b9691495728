import {StackScreen} from '../../ui/screens/StackScreen';
import {FirstDownloadState} from './FirstDownloadState';

/** Replaces a screen that needs the municipality, until the first download. */
export function FirstDownloadScreen({title}: {title: string}) {
  return (
    <StackScreen title={title}>
      <FirstDownloadState />
    </StackScreen>
  );
}
