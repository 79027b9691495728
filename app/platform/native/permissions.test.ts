import {readFileSync} from 'node:fs';

import {requestMultiple, requestNotifications} from 'react-native-permissions';

import {permissions} from './permissions';
import {setPlatform} from './testing/setPlatform';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const readProjectFile = (path: string) => readFileSync(path, 'utf8');

async function getRequestedPermissions(os: 'android' | 'ios') {
  setPlatform(os);
  jest.mocked(requestMultiple).mockClear();
  await permissions.request('camera');
  await permissions.request('location');
  return jest.mocked(requestMultiple).mock.calls.flat(2);
}

describe('request', () => {
  it.each([
    ['blocked', 'granted', 'granted'],
    ['denied', 'denied', 'requestable'],
    ['blocked', 'blocked', 'blocked'],
    ['unavailable', 'unavailable', 'blocked'],
  ])(
    'combines a %s precise and a %s approximate location into %s',
    async (fine, coarse, expectedStatus) => {
      setPlatform('android');
      jest.mocked(requestMultiple).mockResolvedValueOnce({fine, coarse});

      expect(await permissions.request('location')).toBe(expectedStatus);
    },
  );

  it('returns the status of notifications', async () => {
    jest
      .mocked(requestNotifications)
      .mockResolvedValueOnce({status: 'blocked', settings: {}});

    expect(await permissions.request('notifications')).toBe('blocked');
  });
});

describe('declarations', () => {
  const IOS_DECLARATIONS: Record<string, {handler: string; usageKey: string}> =
    {
      'ios.permission.CAMERA': {
        handler: 'Camera',
        usageKey: 'NSCameraUsageDescription',
      },
      'ios.permission.LOCATION_WHEN_IN_USE': {
        handler: 'LocationWhenInUse',
        usageKey: 'NSLocationWhenInUseUsageDescription',
      },
    };
  const getUsageKeys = (path: string) =>
    readProjectFile(path).match(/NS\w+UsageDescription/g);

  it('has each requested permission in the Android manifest', async () => {
    const manifest = readProjectFile(
      'android/app/src/main/AndroidManifest.xml',
    );
    const declaredPermissions = [
      ...manifest.matchAll(/<uses-permission android:name="([^"]+)" \/>/g),
    ].map(match => match[1]);

    const requestedPermissions = await getRequestedPermissions('android');

    expect(declaredPermissions).toEqual(
      expect.arrayContaining([
        ...requestedPermissions,
        'android.permission.POST_NOTIFICATIONS',
      ]),
    );
  });

  it('has exactly the handlers of the requested permissions in the Podfile', async () => {
    const handlers = /setup_permissions\((.+)\)/
      .exec(readProjectFile('ios/Podfile'))![1]!
      .match(/\w+/g);

    const requestedPermissions = await getRequestedPermissions('ios');

    expect(handlers).toEqual([
      ...requestedPermissions.map(name => IOS_DECLARATIONS[name]!.handler),
      'Notifications',
    ]);
  });

  it('has a usage description in Info.plist for each requested permission and for the calendar', async () => {
    const requestedPermissions = await getRequestedPermissions('ios');

    expect(getUsageKeys('ios/Townbell/Info.plist')).toEqual(
      expect.arrayContaining([
        ...requestedPermissions.map(name => IOS_DECLARATIONS[name]!.usageKey),
        'NSCalendarsUsageDescription',
      ]),
    );
  });

  it.each(['en', 'de'])(
    'has each usage description in the locale %s',
    locale => {
      expect(
        getUsageKeys(`ios/Townbell/${locale}.lproj/InfoPlist.strings`),
      ).toEqual(getUsageKeys('ios/Townbell/Info.plist'));
    },
  );
});
