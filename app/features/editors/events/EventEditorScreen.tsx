import {eventSchema, type TownEvent} from '@townbell/domain/content/event';
import {
  createNewEventSchema,
  type NewEvent,
} from '@townbell/domain/content/eventSeries';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {usePlatform} from '../../../platform/PlatformContext';
import {useTimeZone} from '../../../services/content/useMunicipality';
import {Banner} from '../../../ui/Banner';
import {SwitchField} from '../../../ui/forms/SwitchField';
import {TextField} from '../../../ui/forms/TextField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {getChanges} from '../../portal/changedFields';
import {EditorLoader} from '../../portal/EditorLoader';
import {EditorScreen} from '../../portal/EditorScreen';
import {PlaceField} from '../../portal/places/PlaceField';
import type {SaveRequest} from '../../portal/saveItem';
import {useEditor} from '../../portal/useEditor';
import {EventCategoryField} from './EventCategoryField';
import {createEventDefaults} from './eventForm';
import {EventPeriodFields} from './EventPeriodFields';
import {RepetitionFields} from './RepetitionFields';
import {useSeriesScopePrompt} from './useSeriesScopePrompt';

const EVENTS = {
  kind: 'staff',
  path: '/events',
  itemSchema: eventSchema,
} as const;

export function EventEditorScreen({route}: RootScreenProps<'EventEditor'>) {
  return (
    <EditorLoader resource={EVENTS} id={route.params?.eventId}>
      {event => <EventForm event={event} />}
    </EditorLoader>
  );
}

function EventForm({event}: {event: TownEvent | null}) {
  const {t} = useTranslation();
  const {clock} = usePlatform();
  const timeZone = useTimeZone();
  const chooseScope = useSeriesScopePrompt();
  const schema = useMemo(() => createNewEventSchema(timeZone), [timeZone]);
  const form = useSchemaForm(
    schema,
    event ?? createEventDefaults(clock.getNow(), timeZone),
  );
  const editor = useEditor({resource: EVENTS, item: event, form, prepareSave});
  const {control} = form;
  const isInSeries = Boolean(event?.seriesId);

  async function prepareSave(input: NewEvent): Promise<SaveRequest | null> {
    // A repeated attempt to create a series corrects all of its occurrences.
    if (!event) return {input, query: {scope: 'following'}};
    if (!isInSeries || Object.keys(getChanges(event, input)).length === 0)
      return {input};
    const scope = await chooseScope('save');
    return scope && {input, query: {scope}};
  }

  async function deleteOccurrences() {
    const scope = await chooseScope('delete');
    if (scope) editor.deleteItem({scope});
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(event ? 'editors.events.edit' : 'editors.events.new')}
      deletion={
        isInSeries
          ? deleteOccurrences
          : {
              title: t('editors.deleteTitle', {name: event?.title}),
              message: t('editors.events.deleteMessage'),
            }
      }>
      {isInSeries && (
        <Banner
          tone="info"
          icon="repeat"
          message={t('editors.events.seriesNotice')}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('portal.fields.title')}
      />
      <EventCategoryField
        control={control}
        name="category"
        label={t('portal.fields.category')}
      />
      <EventPeriodFields form={form} />
      {!event && <RepetitionFields form={form} />}
      <PlaceField
        isOptional
        control={control}
        name="placeId"
        label={t('portal.fields.venueText')}
      />
      <TextField
        isOptional
        control={control}
        name="venueText"
        label={t('editors.events.venueText')}
        hint={t('editors.events.venueTextHint')}
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="description"
        label={t('portal.fields.description')}
      />
      {event && (
        <SwitchField
          control={control}
          name="isCancelled"
          label={t('portal.fields.isCancelled')}
          hint={t('editors.events.cancelHint')}
        />
      )}
    </EditorScreen>
  );
}
