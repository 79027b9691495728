import type {Business} from '@townbell/domain/businesses/business';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {SwitchField} from '../../../ui/forms/SwitchField';
import {TextField} from '../../../ui/forms/TextField';
import {MenuRow} from '../../../ui/MenuRow';
import {MenuSection} from '../../../ui/MenuSection';
import {EditorLoader} from '../../portal/EditorLoader';
import {EditorScreen} from '../../portal/EditorScreen';
import {PlaceField} from '../../portal/places/PlaceField';
import {AccessCodeScreen} from './AccessCodeScreen';
import {BUSINESS_RESOURCE, useBusinessEditor} from './useBusinessEditor';

function BusinessForm({business}: {business: Business | null}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {editor, issuedCredentials, requestNewCode, isRotating} =
    useBusinessEditor(business);
  const {control} = editor.form;
  const {isDirty} = useFormState({control});
  if (issuedCredentials)
    return <AccessCodeScreen business={issuedCredentials} />;

  return (
    <EditorScreen
      editor={editor}
      title={t(business ? 'staff.businesses.edit' : 'staff.businesses.new')}
      submitLabel={business ? undefined : t('staff.businesses.create')}
      deletion={{
        title: t('staff.businesses.deletion.title'),
        message: t('staff.businesses.deletion.message'),
      }}>
      <TextField
        control={control}
        name="name"
        label={t('staff.businesses.name')}
      />
      <PlaceField
        control={control}
        name="placeIds"
        label={t('staff.home.links.places')}
        hint={t('staff.businesses.placesHint')}
      />
      {business && (
        <>
          <SwitchField
            control={control}
            name="isSuspended"
            label={t('staff.businesses.suspended')}
            hint={t('staff.businesses.suspension.hint')}
          />
          <MenuSection>
            <MenuRow
              icon="key-outline"
              label={t('staff.businesses.rotation.action')}
              description={t(
                isDirty
                  ? 'staff.businesses.rotation.saveFirst'
                  : 'staff.businesses.rotation.hint',
              )}
              isDisabled={isDirty || isRotating}
              onPress={() => requestNewCode(business.id)}
            />
            <MenuRow
              icon="pricetag-outline"
              label={t('staff.businesses.offers')}
              onPress={() =>
                navigation.navigate('StaffOfferList', {businessId: business.id})
              }
            />
          </MenuSection>
        </>
      )}
    </EditorScreen>
  );
}

export function BusinessEditorScreen({
  route,
}: RootScreenProps<'BusinessEditor'>) {
  return (
    <EditorLoader resource={BUSINESS_RESOURCE} id={route.params?.businessId}>
      {business => <BusinessForm business={business} />}
    </EditorLoader>
  );
}
