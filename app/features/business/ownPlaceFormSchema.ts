import {ownPlaceInputSchema} from '@townbell/domain/content/place';
import * as z from 'zod';

const URL_WITHOUT_SCHEME = /^[^\s:/@]+\.[^\s:/@]+(?:\/|$)/;

function addMissingScheme(url: string): string {
  return URL_WITHOUT_SCHEME.test(url) ? `https://${url}` : url;
}

/** Accepts a website as owners type it, such as `www.example.com`. */
export const ownPlaceFormSchema = ownPlaceInputSchema.extend({
  website: z
    .string()
    .trim()
    .overwrite(addMissingScheme)
    .nullable()
    .pipe(ownPlaceInputSchema.shape.website.unwrap()),
});
