import {type NewsItem, newsItemSchema} from '@townbell/domain/content/news';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {usePlatform} from '../../platform/PlatformContext';
import {useSchemaForm} from '../../ui/forms/useSchemaForm';
import {useConfirm} from '../../ui/sheets/useConfirm';
import {showToast} from '../../ui/showToast';
import {useEditor} from '../portal/useEditor';
import {
  createNewsFormSchema,
  getNewsFormValues,
  type NewsFormOutput,
} from './newsForm';

export const NEWS_RESOURCE = {
  kind: 'staff',
  path: '/news',
  itemSchema: newsItemSchema,
} as const;

/** Asks before a push message goes out, because it cannot be recalled. */
export function useNewsEditor(item: NewsItem | null) {
  const {t} = useTranslation();
  const {clock} = usePlatform();
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const form = useSchemaForm(
    createNewsFormSchema(item, () => clock.getNow()),
    getNewsFormValues(item),
  );

  async function prepareSave(input: NewsFormOutput) {
    if (!input.push) return {input};
    const isConfirmed = await confirm({
      title: t('newsEditor.push.confirmTitle'),
      message: t('newsEditor.push.confirmMessage', {
        title: input.title,
        topic: t(`notifications.channels.${input.push.topic}`),
      }),
      confirmLabel: t('newsEditor.push.confirm'),
    });
    return isConfirmed ? {input, requiresPost: true} : null;
  }

  function onSaved() {
    showToast(t(item ? 'portal.saved' : 'newsEditor.published'), 'success');
    if (navigation.isFocused()) navigation.goBack();
  }

  return useEditor({resource: NEWS_RESOURCE, item, form, prepareSave, onSaved});
}
