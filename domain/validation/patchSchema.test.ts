import {describe, expect, it} from 'vitest';

import {placeInputSchema} from '../content/place';
import {createPatchSchema} from './patchSchema';

const patchSchema = createPatchSchema(placeInputSchema);

describe('createPatchSchema', () => {
  it('applies no default to an absent field', () => {
    expect(patchSchema.parse({name: 'Bakery'})).toEqual({name: 'Bakery'});
  });

  it('parses a blank optional field to null', () => {
    expect(patchSchema.parse({website: ' '})).toEqual({website: null});
  });

  it('validates a present field', () => {
    expect(patchSchema.safeParse({name: 'a\0'}).success).toBe(false);
  });
});
