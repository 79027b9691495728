import {useTranslation} from 'react-i18next';

import type {SessionKind} from '../../auth/sessionSlice';
import {useSessionStatus} from '../../auth/useSessionStatus';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {MenuRow} from '../../ui/MenuRow';

const PORTALS = {
  business: {screen: 'BusinessPortal', icon: 'storefront-outline'},
  staff: {screen: 'StaffPortal', icon: 'business-outline'},
} as const;

/** Without a session, the portal itself shows sign-in. */
export function PortalRow({kind}: {kind: SessionKind}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isSignedIn = useSessionStatus(kind) === 'signedIn';
  const {screen, icon} = PORTALS[kind];

  return (
    <MenuRow
      icon={icon}
      label={isSignedIn ? t(`more.portal.${kind}`) : t(`more.signIn.${kind}`)}
      value={isSignedIn ? t('more.signedIn') : undefined}
      onPress={() => navigation.navigate(screen)}
    />
  );
}
