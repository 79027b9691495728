import {type TurboModule, TurboModuleRegistry} from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

/** Returns the configured address. Without one, a debug build uses the development API on Metro's host. */
export function getApiUrl(): string {
  const configuredUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof configuredUrl === 'string' && configuredUrl)
    return configuredUrl.replace(/\/+$/, '');
  if (!__DEV__)
    throw new Error('EXPO_PUBLIC_API_URL must be set in a release build');

  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_API_PORT}`;
}
