import {type ReactNode, useState} from 'react';
import type * as z from 'zod';

import type {SessionKind} from '../../auth/sessionSlice';
import {usePortalQuery} from '../../services/query/usePortalQuery';
import {FallbackScreen} from '../../ui/screens/FallbackScreen';
import {FormSkeletonScreen} from './FormSkeletonScreen';

export interface PortalRecord {
  id: string;
  updatedAt: string;
}

/** A collection of the API, such as `/places`, and the session that may edit it. */
export interface PortalResource<Item extends PortalRecord> {
  kind: SessionKind;
  path: string;
  itemSchema: z.ZodType<Item>;
}

interface EditorLoaderProps<Item extends PortalRecord> {
  resource: PortalResource<Item>;
  /** Without it, `children` receives null and creates an item. */
  id: string | undefined;
  children: (item: Item | null) => ReactNode;
}

/** Fetches the item to edit and then keeps that version, so that no later refetch replaces or unmounts the form. */
function ItemLoader<Item extends PortalRecord>({
  resource: {kind, path, itemSchema},
  id,
  children,
}: EditorLoaderProps<Item>) {
  const [item, setItem] = useState<Item | null>(null);
  const isLoading = id !== undefined && item === null;
  const query = usePortalQuery(kind, `${path}/${id ?? ''}`, itemSchema, {
    enabled: isLoading,
  });
  // A cached version can be outdated, and saving it would be a conflict.
  if (isLoading && query.isSuccess && query.isFetchedAfterMount)
    setItem(query.data);

  if (!isLoading) return children(item);
  if (query.isFetching || !query.error) return <FormSkeletonScreen />;
  return <FallbackScreen query={query} />;
}

/** Starts again when navigation gives the open screen another `id`. */
export function EditorLoader<Item extends PortalRecord>(
  props: EditorLoaderProps<Item>,
) {
  return <ItemLoader key={props.id} {...props} />;
}
