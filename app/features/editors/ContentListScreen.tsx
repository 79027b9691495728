import type {ImportKind} from '@townbell/domain/imports/importRequest';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import type {IconName} from '../../ui/Icon';
import {IconButton} from '../../ui/IconButton';
import {EmptyState} from '../../ui/states/EmptyState';
import {PortalListScreen} from '../portal/PortalListScreen';

interface ContentListScreenProps<Item> extends Pick<
  ComponentProps<typeof PortalListScreen<Item>>,
  'pageSchema' | 'query' | 'filters' | 'renderItem'
> {
  collection: ImportKind | 'tours';
  icon: IconName;
  onAdd: () => void;
}

/** The staff's list of one content collection, with a way to the import where there is one. */
export function ContentListScreen<Item>({
  collection,
  icon,
  onAdd,
  ...listProps
}: ContentListScreenProps<Item>) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const importAction =
    collection === 'tours'
      ? undefined
      : {
          label: t('editors.importFile'),
          onPress: () => navigation.navigate('StaffImport', {collection}),
        };

  return (
    <PortalListScreen
      {...listProps}
      kind="staff"
      path={`/${collection}`}
      title={t(`editors.${collection}.title`)}
      searchPlaceholder={t(`editors.${collection}.search`)}
      addAction={{label: t(`editors.${collection}.add`), onPress: onAdd}}
      action={
        importAction && (
          <IconButton
            icon="cloud-upload-outline"
            accessibilityLabel={importAction.label}
            onPress={importAction.onPress}
          />
        )
      }
      emptyState={
        <EmptyState
          icon={icon}
          title={t(`editors.${collection}.emptyTitle`)}
          message={t(`editors.${collection}.emptyMessage`)}
          action={importAction}
          actionVariant="tinted"
        />
      }
    />
  );
}
