import type {ReactNode} from 'react';

import {useMunicipality} from '../../services/content/useMunicipality';
import {TabScreen} from '../../ui/screens/TabScreen';
import {FirstDownloadState} from './FirstDownloadState';

interface TownDataGateProps {
  /** The tab's heading until the first download. */
  title: string;
  children: ReactNode;
}

/** Replaces a whole tab until the first download, so `children` mount only with a municipality. */
export function TownDataGate({title, children}: TownDataGateProps) {
  if (useMunicipality()) return children;
  return (
    <TabScreen title={title}>
      <FirstDownloadState />
    </TabScreen>
  );
}
