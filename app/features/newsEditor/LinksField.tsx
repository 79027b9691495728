import {
  type ContentLink,
  MAX_NEWS_LINK_COUNT,
} from '@townbell/domain/content/news';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Field} from '../../ui/forms/Field';
import {PickerButton} from '../../ui/forms/PickerButton';
import {IconButton} from '../../ui/IconButton';
import {BottomSheet} from '../../ui/sheets/BottomSheet';
import {ContentRow} from '../content/ContentRow';
import {LinkPicker} from './LinkPicker';
import type {NewsForm} from './newsForm';

export function LinksField({form: {control}}: {form: NewsForm}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'links'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const links = field.value ?? [];

  function addLink(link: ContentLink) {
    field.onChange([...links, link]);
    setIsPickerOpen(false);
  }

  return (
    <Field
      isOptional
      label={t('portal.fields.links')}
      errorMessage={
        fieldState.invalid ? t('newsEditor.links.invalid') : undefined
      }>
      {links.map((link, index) => (
        <ContentRow
          key={`${link.targetType}:${link.targetId}`}
          type={link.targetType}
          id={link.targetId}
          showsType
          trailing={
            <IconButton
              icon="close"
              color="textSecondary"
              accessibilityLabel={t('newsEditor.links.remove', {
                number: index + 1,
              })}
              onPress={() =>
                field.onChange(links.filter(other => other !== link))
              }
            />
          }
        />
      ))}
      {links.length < MAX_NEWS_LINK_COUNT && (
        <PickerButton
          label={t('portal.fields.links')}
          valueText={null}
          placeholder={t('newsEditor.links.add')}
          icon="link-outline"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <BottomSheet
        isFullHeight
        isVisible={isPickerOpen}
        title={t('newsEditor.links.add')}
        onClose={() => setIsPickerOpen(false)}>
        <LinkPicker excludedLinks={links} onSelect={addLink} />
      </BottomSheet>
    </Field>
  );
}
