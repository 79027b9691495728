import {useTranslation} from 'react-i18next';

import type {PermissionName} from '../../platform/device';
import {usePermission} from '../../services/device/usePermission';
import type {Action} from '../action';
import {EmptyState} from './EmptyState';

/** Returns the action that can grant the permission: the system prompt, or the settings once it is blocked. */
export function usePermissionAction(name: PermissionName): Action {
  const {t} = useTranslation();
  const permission = usePermission(name);
  return permission.status === 'blocked'
    ? {
        label: t('common.openSettings'),
        onPress: () => void permission.openSettings(),
      }
    : {
        label: t(`common.allowPermission.${name}`),
        onPress: () => void permission.request(),
      };
}

interface PermissionStateProps {
  permission: PermissionName;
  title: string;
  /** Says what the screen needs the permission for. */
  message: string;
}

export function PermissionState({permission, ...texts}: PermissionStateProps) {
  const action = usePermissionAction(permission);
  return (
    <EmptyState icon={`${permission}-outline`} action={action} {...texts} />
  );
}
