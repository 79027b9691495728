import {
  type Route,
  routeInputSchema,
  routeSchema,
} from '@townbell/domain/content/route';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {TextField} from '../../../ui/forms/TextField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {EditorLoader} from '../../portal/EditorLoader';
import {EditorScreen} from '../../portal/EditorScreen';
import {useEditor} from '../../portal/useEditor';
import {RouteTypeField} from './RouteTypeField';
import {TrackField} from './TrackField';

const ROUTES = {
  kind: 'staff',
  path: '/routes',
  itemSchema: routeSchema,
} as const;

const NEW_ROUTE = {
  name: '',
  type: undefined,
  description: '',
  lengthKm: 0,
  ascentM: 0,
  geometry: [],
  elevationsM: null,
  gapIndices: [],
};

export function RouteEditorScreen({
  route: {params},
}: RootScreenProps<'RouteEditor'>) {
  return (
    <EditorLoader resource={ROUTES} id={params?.routeId}>
      {route => <RouteForm route={route} />}
    </EditorLoader>
  );
}

function RouteForm({route}: {route: Route | null}) {
  const {t} = useTranslation();
  const form = useSchemaForm(routeInputSchema, route ?? NEW_ROUTE);
  const editor = useEditor({resource: ROUTES, item: route, form});
  const {control} = form;

  return (
    <EditorScreen
      editor={editor}
      title={t(route ? 'editors.routes.edit' : 'editors.routes.new')}
      deletion={{
        title: t('editors.deleteTitle', {name: route?.name}),
        message: t('editors.routes.deleteMessage'),
      }}>
      <TrackField form={form} initialTrack={route} />
      <TextField
        control={control}
        name="name"
        label={t('portal.fields.name')}
      />
      <RouteTypeField control={control} name="type" />
      <TextField
        isOptional
        multiline
        control={control}
        name="description"
        label={t('portal.fields.description')}
      />
    </EditorScreen>
  );
}
