import type {
  PlaceInput,
  placeInputSchema,
} from '@townbell/domain/content/place';
import type {Control} from 'react-hook-form';
import type * as z from 'zod';

export type PlaceControl = Control<
  z.input<typeof placeInputSchema>,
  unknown,
  PlaceInput
>;
