import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../navigation/useRootNavigation';
import {useServices} from '../services/ServicesContext';
import {getErrorMessage} from '../ui/format/getErrorMessage';
import {useConfirm} from '../ui/sheets/useConfirm';
import {showToast} from '../ui/showToast';
import type {SessionKind} from './sessionSlice';

/** Returns a handler that asks, signs out and leaves the portal. */
export function useSignOut(kind: SessionKind): () => void {
  const {t} = useTranslation();
  const {sessions} = useServices();
  const navigation = useRootNavigation();
  const confirm = useConfirm();

  async function signOut() {
    const isConfirmed = await confirm({
      title: t('auth.signOut.title'),
      message: t(`auth.signOut.${kind}`),
      confirmLabel: t('auth.signOut.label'),
    });
    if (!isConfirmed) return;
    await sessions[kind].signOut();
    navigation.popToTop();
    showToast(t('auth.signOut.done'));
  }

  return () => {
    signOut().catch((error: unknown) =>
      showToast(getErrorMessage(error, t), 'error'),
    );
  };
}
