import type {ApiClient, RequestOptions} from '../../services/api/apiClient';
import {hasErrorCode} from '../../services/api/ApiError';
import {getChanges} from './changedFields';
import type {PortalRecord, PortalResource} from './EditorLoader';

export interface SaveRequest {
  input: object;
  query?: RequestOptions['query'];
  /** `input` has a field that only POST acts on, such as `push`. */
  requiresPost?: boolean;
}

export interface EditConflict {
  /** The fields that changed on the server since the editor opened. */
  remoteFields: string[];
  /** Those of them that this save would replace. */
  overwrittenFields: string[];
}

/** Creates the item `id`. If an earlier attempt stored other values and its response was lost, replaces them. */
export async function createItem<Item extends PortalRecord>(
  api: ApiClient,
  {path, itemSchema}: PortalResource<Item>,
  id: string,
  {input, query, requiresPost}: SaveRequest,
): Promise<Item> {
  const postItem = () => api.post(path, {...input, id}, itemSchema);
  try {
    return await postItem();
  } catch (error) {
    if (!hasErrorCode(error, 'already_exists')) throw error;
    const item = await api.patch(`${path}/${id}`, input, itemSchema, {query});
    return requiresPost ? postItem() : item;
  }
}

/**
 * Sends only the fields that differ from `item`, so that imports and other users keep control of the rest. After a
 * conflict it retries if `confirmOverwrite` resolves to true, and otherwise rejects with `edit_conflict`.
 */
export async function updateItem<Item extends PortalRecord>(
  api: ApiClient,
  {path, itemSchema}: PortalResource<Item>,
  item: Item,
  {
    input,
    query,
    confirmOverwrite,
  }: SaveRequest & {
    confirmOverwrite: (conflict: EditConflict) => Promise<boolean>;
  },
): Promise<Item> {
  const itemPath = `${path}/${item.id}`;
  const changes = getChanges(item, input);
  if (Object.keys(changes).length === 0) return item;

  function sendChanges(expectedUpdatedAt: string) {
    return api.patch(itemPath, {...changes, expectedUpdatedAt}, itemSchema, {
      query,
    });
  }

  try {
    return await sendChanges(item.updatedAt);
  } catch (error) {
    if (!hasErrorCode(error, 'edit_conflict')) throw error;
    const latestItem = await api.get(itemPath, itemSchema);
    const pendingChanges = getChanges(latestItem, changes);
    // The newer version is our own if the response of an earlier attempt was lost.
    if (Object.keys(pendingChanges).length === 0) return latestItem;

    const remoteFields = Object.keys(getChanges(item, latestItem));
    const overwrittenFields = remoteFields.filter(
      field => field in pendingChanges,
    );
    if (!(await confirmOverwrite({remoteFields, overwrittenFields})))
      throw error;
    return sendChanges(latestItem.updatedAt);
  }
}
