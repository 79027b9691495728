import {type ComponentProps, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePlatform} from '../../platform/PlatformContext';
import {Button} from '../../ui/Button';
import {ScrollContent} from '../../ui/screens/ScrollContent';
import {BottomSheet} from '../../ui/sheets/BottomSheet';
import {NewsArticle} from '../news/NewsArticle';
import type {NewsForm} from './newsForm';

/** Shows the form as residents will see it, also while it is incomplete. */
export function PreviewButton({
  form,
  publishedAt,
}: {
  form: NewsForm;
  publishedAt: string | undefined;
}) {
  const {t} = useTranslation();
  const {clock} = usePlatform();
  const [article, setArticle] = useState<
    ComponentProps<typeof NewsArticle>['article'] | null
  >(null);

  function openPreview() {
    const {
      title,
      body,
      imageUrl = null,
      links = [],
      isWarning,
      warningExpiresAt = null,
    } = form.getValues();
    setArticle({
      title: title.trim() || t('newsEditor.untitled'),
      body: body.trim(),
      imageUrl,
      links,
      warningExpiresAt: isWarning ? warningExpiresAt : null,
      publishedAt: publishedAt ?? clock.getNow().toISOString(),
    });
  }

  return (
    <>
      <Button
        fill
        variant="tinted"
        label={t('newsEditor.preview')}
        onPress={openPreview}
      />
      <BottomSheet
        isFullHeight
        isVisible={article !== null}
        title={t('newsEditor.preview')}
        onClose={() => setArticle(null)}>
        <ScrollContent>
          {article && <NewsArticle article={article} />}
        </ScrollContent>
      </BottomSheet>
    </>
  );
}
