import {buildPlace} from '@townbell/domain/testing/builders';
import fc from 'fast-check';

import {createTestServices} from '../../testing/testPlatform';
import {createAppServices} from '../appServices';
import {getAllContentItems} from '../content/contentQueries';

const stepArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  change: fc.constantFrom('save', 'save', 'delete', 'reset'),
  /** The count of requests and writes that succeed before one fails. */
  requestLimit: fc.nat(3),
  writeLimit: fc.nat(80),
});

it('converges on the content of the server after any failures and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {maxLength: 12}), async steps => {
      const {server, platform} = await createTestServices();
      const expectedPlaces = new Map();

      for (const [
        index,
        {id, change, requestLimit, writeLimit},
      ] of steps.entries()) {
        if (change === 'reset') expectedPlaces.clear();
        if (change === 'delete') {
          expectedPlaces.delete(id);
          server.publish({deletedItems: [{type: 'place', id}]});
        } else {
          const place = buildPlace({id, name: `Revision ${index}`});
          expectedPlaces.set(id, place);
          server.publish({places: [place], isReset: change === 'reset'});
        }
        const services = createAppServices(platform);
        let requestCount = 0;
        server.stubRoute('GET /sync', request =>
          requestCount++ < requestLimit
            ? server.answerSyncRequest(request)
            : 'unreachable',
        );
        platform.database.failWrites(writeLimit);
        await services.sync.run('launch');
      }
      platform.database.restoreWrites();
      server.stubRoute('GET /sync', server.answerSyncRequest);
      await createAppServices(platform).sync.run('launch');

      const storedPlaces = getAllContentItems(platform.database, 'place');
      expect(new Map(storedPlaces.map(place => [place.id, place]))).toEqual(
        expectedPlaces,
      );
    }),
    {numRuns: 25},
  );
});
