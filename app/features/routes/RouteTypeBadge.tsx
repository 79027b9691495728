import type {RouteType} from '@townbell/domain/content/route';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../ui/Badge';
import {ROUTE_TYPE_ICONS} from './routeTypeIcons';

export function RouteTypeBadge({type}: {type: RouteType}) {
  const {t} = useTranslation();
  return (
    <Badge icon={ROUTE_TYPE_ICONS[type]} label={t(`routes.types.${type}`)} />
  );
}
