import {
  DISCOUNT_LABEL_MAX_LENGTH,
  OFFER_TEXT_MAX_LENGTH,
  OFFER_TITLE_MAX_LENGTH,
} from '@townbell/domain/content/offer';
import {useTranslation} from 'react-i18next';

import {Button} from '../../ui/Button';
import {ChipField} from '../../ui/forms/ChipField';
import {TextField} from '../../ui/forms/TextField';
import {EditorScreen} from '../portal/EditorScreen';
import {ImageField} from '../portal/images/ImageField';
import {OfferPeriodFields} from './OfferPeriodFields';
import {OfferPreview} from './OfferPreview';
import {type OfferEditorOptions, useOfferEditor} from './useOfferEditor';

export function OfferForm(props: OfferEditorOptions) {
  const {t} = useTranslation();
  const {places, editedOffer} = props;
  const {editor, saveDraft} = useOfferEditor(props);
  const {control} = editor.form;
  const isPublished = editedOffer?.status === 'active';

  return (
    <EditorScreen
      editor={editor}
      title={
        editedOffer ? t('business.form.editTitle') : t('business.newOffer')
      }
      submitLabel={isPublished ? t('portal.save') : t('business.form.publish')}
      secondaryAction={
        <Button
          variant="tinted"
          fill
          label={
            isPublished
              ? t('business.form.unpublish')
              : t('business.form.saveDraft')
          }
          isDisabled={editor.submission.isPending}
          onPress={saveDraft}
        />
      }>
      <OfferPreview form={editor.form} places={places} />
      <TextField
        control={control}
        name="title"
        label={t('portal.fields.title')}
        placeholder={t('business.form.titlePlaceholder')}
        maxLength={OFFER_TITLE_MAX_LENGTH}
      />
      <ChipField
        control={control}
        name="placeId"
        label={t('business.form.place')}
        options={places.map(place => ({value: place.id, label: place.name}))}
      />
      <TextField
        control={control}
        name="discountLabel"
        label={t('portal.fields.discountLabel')}
        placeholder={t('business.form.discountPlaceholder')}
        maxLength={DISCOUNT_LABEL_MAX_LENGTH}
        isOptional
      />
      <TextField
        control={control}
        name="text"
        label={t('portal.fields.text')}
        placeholder={t('business.form.textPlaceholder')}
        maxLength={OFFER_TEXT_MAX_LENGTH}
        multiline
        isOptional
      />
      <ImageField
        kind="business"
        control={control}
        name="imageUrl"
        label={t('portal.fields.imageUrl')}
        isOptional
      />
      <OfferPeriodFields form={editor.form} />
    </EditorScreen>
  );
}
