import {test} from '../support/test';

test('first launch without a connection', async ({phone, capture}) => {
  await phone.open({isConnected: false});

  await capture('launch-offline');
});
