import {drizzle} from 'drizzle-orm/expo-sqlite/driver';
import {openDatabaseSync} from 'expo-sqlite';

import type {LocalDatabase} from '../PlatformServices';

export function openDatabase(): LocalDatabase {
  const connection = openDatabaseSync('townbell.db');
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  return drizzle(connection);
}
