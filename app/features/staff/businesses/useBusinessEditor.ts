import {
  type Business,
  type BusinessInput,
  businessInputSchema,
  type BusinessWithAccessCode,
  businessWithAccessCodeSchema,
} from '@townbell/domain/businesses/business';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {useConfirm} from '../../../ui/sheets/useConfirm';
import {useEditor} from '../../portal/useEditor';
import {usePortalAction} from '../../portal/usePortalAction';

/** Only the response that creates a business has its `accessCode`. */
export const BUSINESS_RESOURCE = {
  kind: 'staff',
  path: '/businesses',
  itemSchema: businessWithAccessCodeSchema.partial({accessCode: true}),
} as const;

export function useBusinessEditor(business: Business | null) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const form = useSchemaForm(businessInputSchema, {
    name: business?.name ?? '',
    placeIds: business?.placeIds ?? [],
    isSuspended: business?.isSuspended ?? false,
  });
  const [issuedCredentials, setIssuedCredentials] =
    useState<BusinessWithAccessCode | null>(null);
  const rotation = usePortalAction('staff', {
    write: (api, businessId: string) =>
      api.post(
        `/businesses/${businessId}/access-code`,
        {},
        businessWithAccessCodeSchema,
      ),
    onSuccess: setIssuedCredentials,
  });

  async function confirmSuspension(input: BusinessInput) {
    if (!input.isSuspended || business?.isSuspended) return {input};
    const isConfirmed = await confirm({
      title: t('staff.businesses.suspension.title', {name: input.name}),
      message: t('staff.businesses.suspension.message'),
      confirmLabel: t('staff.businesses.suspension.confirm'),
      isDestructive: true,
    });
    return isConfirmed ? {input} : null;
  }

  /** The code is missing if an earlier attempt created the business and its response was lost. */
  function showFirstCode({
    accessCode,
    ...createdBusiness
  }: Business & {accessCode?: string}) {
    if (accessCode) setIssuedCredentials({...createdBusiness, accessCode});
    else rotation.runAction(createdBusiness.id);
  }

  function requestNewCode(businessId: string) {
    rotation.confirmAction(
      {
        title: t('staff.businesses.rotation.title'),
        message: t('staff.businesses.rotation.message'),
        confirmLabel: t('staff.businesses.rotation.confirm'),
      },
      businessId,
    );
  }

  const editor = useEditor({
    resource: BUSINESS_RESOURCE,
    item: business,
    form,
    prepareSave: confirmSuspension,
    onSaved: business ? undefined : showFirstCode,
  });
  return {
    editor,
    issuedCredentials,
    requestNewCode,
    isRotating: rotation.isPending,
  };
}
