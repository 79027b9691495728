import {deviceSecretSchema} from '@townbell/domain/auth/deviceIdentity';

import {createAppServices} from '../services/appServices';
import {createTestServices} from '../testing/testPlatform';

it('gives concurrent callers one valid secret', async () => {
  const {services} = await createTestServices();

  const [first, second] = await Promise.all([
    services.getDeviceIdentity(),
    services.getDeviceIdentity(),
  ]);

  expect(deviceSecretSchema.parse(first.deviceSecret)).toBe(
    second.deviceSecret,
  );
});

it('keeps the secret through a restart with a locked keychain', async () => {
  const {services, platform} = await createTestServices();
  const expectedIdentity = await services.getDeviceIdentity();
  const restartedServices = createAppServices(platform);

  platform.secureStorage.setLocked(true);
  await expect(restartedServices.getDeviceIdentity()).rejects.toThrow('locked');
  platform.secureStorage.setLocked(false);

  expect(await restartedServices.getDeviceIdentity()).toEqual(expectedIdentity);
});

it('authenticates deviceApi with the secret', async () => {
  const {services, server} = await createTestServices();
  server.stubRoute('DELETE /item', {});

  await services.deviceApi.delete('/item');

  const {deviceSecret} = await services.getDeviceIdentity();
  expect(server.getRequests('DELETE /item')[0].token).toBe(deviceSecret);
});
