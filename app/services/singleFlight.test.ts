import {createSingleFlight} from './singleFlight';

it('shares one follow-up run among the calls during a run', async () => {
  let runCount = 0;
  const run = createSingleFlight(() => Promise.resolve(++runCount));

  expect(await Promise.all([run(), run(), run()])).toEqual([1, 2, 2]);
});

it('starts the follow-up run after a rejection', async () => {
  const run = createSingleFlight(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('failed'))
      .mockResolvedValue('done'),
  );

  const results = await Promise.allSettled([run(), run()]);

  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
