import type {OfferPhase} from '@townbell/domain/offers/offerPhase';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../ui/Badge';

const PHASE_STYLES = {
  draft: {tone: 'neutral', icon: 'create'},
  scheduled: {tone: 'info', icon: 'time'},
  current: {tone: 'success', icon: 'checkmark-circle'},
  ended: {tone: 'neutral', icon: 'archive'},
  takenDown: {tone: 'warning', icon: 'ban'},
} as const;

export function OfferPhaseBadge({phase}: {phase: OfferPhase | 'takenDown'}) {
  const {t} = useTranslation();
  return (
    <Badge label={t(`business.phases.${phase}`)} {...PHASE_STYLES[phase]} />
  );
}
