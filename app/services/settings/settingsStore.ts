import {sql} from 'drizzle-orm';

import type {LocalDatabase} from '../../platform/PlatformServices';
import type {Unsubscribe} from '../../platform/subscription';
import {defineStatements} from '../database/defineStatements';
import {getExcludedColumns} from '../database/getExcludedColumns';
import {createObservable} from '../observable';
import {
  type SettingName,
  type Settings,
  settingsSchema,
} from './settingsSchema';
import {settings} from './settingTables';

const getStatements = defineStatements(database => ({
  selectAll: database.select().from(settings).prepare(),
  upsertOne: database
    .insert(settings)
    .values({name: sql.placeholder('name'), value: sql.placeholder('value')})
    .onConflictDoUpdate({
      target: settings.name,
      set: getExcludedColumns(settings),
    })
    .prepare(),
}));

export interface SettingsStore {
  get: <Name extends SettingName>(name: Name) => Settings[Name];
  /** Writes all of `changes`, or throws and writes none. */
  update: (changes: Partial<Settings>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createSettingsStore(database: LocalDatabase): SettingsStore {
  const {selectAll, upsertOne} = getStatements(database);
  const storedEntries = selectAll
    .all()
    .map(({name, value}): [string, unknown] => [name, JSON.parse(value)]);
  const values = createObservable(
    settingsSchema.parse(Object.fromEntries(storedEntries)),
  );

  return {
    get: name => values.get()[name],
    update(changes) {
      database.transaction(() => {
        for (const [name, value] of Object.entries(changes)) {
          upsertOne.run({name, value: JSON.stringify(value)});
        }
      });
      values.set({...values.get(), ...changes});
    },
    subscribe: values.subscribe,
  };
}
