import {
  NEWS_BODY_MAX_LENGTH,
  NEWS_TITLE_MAX_LENGTH,
  type NewsItem,
} from '@townbell/domain/content/news';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {TextField} from '../../ui/forms/TextField';
import {Text} from '../../ui/Text';
import {EditorLoader} from '../portal/EditorLoader';
import {EditorScreen} from '../portal/EditorScreen';
import {ImageField} from '../portal/images/ImageField';
import {LinksField} from './LinksField';
import {PreviewButton} from './PreviewButton';
import {PushFields} from './PushFields';
import {NEWS_RESOURCE, useNewsEditor} from './useNewsEditor';
import {WarningFields} from './WarningFields';

export function NewsEditorScreen({route}: RootScreenProps<'NewsEditor'>) {
  return (
    <EditorLoader resource={NEWS_RESOURCE} id={route.params?.newsId}>
      {item => <NewsComposer item={item} />}
    </EditorLoader>
  );
}

function NewsComposer({item}: {item: NewsItem | null}) {
  const {t} = useTranslation();
  const editor = useNewsEditor(item);
  const {form} = editor;
  const {control} = form;

  return (
    <EditorScreen
      editor={editor}
      title={t(item ? 'newsEditor.editTitle' : 'newsEditor.write')}
      submitLabel={item ? undefined : t('newsEditor.publish')}
      secondaryAction={
        <PreviewButton form={form} publishedAt={item?.publishedAt} />
      }
      deletion={{
        title: t('newsEditor.deleteTitle'),
        message: t('newsEditor.deleteMessage'),
      }}>
      <TextField
        control={control}
        name="title"
        label={t('portal.fields.title')}
        maxLength={NEWS_TITLE_MAX_LENGTH}
      />
      <TextField
        control={control}
        name="body"
        label={t('portal.fields.body')}
        maxLength={NEWS_BODY_MAX_LENGTH}
        multiline
      />
      <ImageField
        kind="staff"
        control={control}
        name="imageUrl"
        label={t('portal.fields.imageUrl')}
        isOptional
      />
      <LinksField form={form} />
      <WarningFields form={form} />
      {item ? (
        <Text variant="small" color="textSecondary">
          {t('newsEditor.push.notOnEdit')}
        </Text>
      ) : (
        <PushFields form={form} />
      )}
    </EditorScreen>
  );
}
