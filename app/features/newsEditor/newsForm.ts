import {newsInputSchema, type NewsItem} from '@townbell/domain/content/news';
import {pushTopicSchema} from '@townbell/domain/push/pushMessage';
import {addFieldIssue} from '@townbell/domain/validation/fieldErrors';
import type {UseFormReturn} from 'react-hook-form';
import * as z from 'zod';

const newsFieldsSchema = newsInputSchema.extend({
  isWarning: z.boolean(),
  sendsPush: z.boolean(),
  pushTopic: pushTopicSchema,
});

/** The output is the body of `POST /news`. An expired warning of `storedItem` stays valid, so its text can be edited. */
export function createNewsFormSchema(
  storedItem: NewsItem | null,
  getNow: () => Date,
) {
  return newsFieldsSchema
    .superRefine(({isWarning, warningExpiresAt}, context) => {
      if (!isWarning) return;
      const path = ['warningExpiresAt'];
      if (warningExpiresAt === null) {
        addFieldIssue(
          context,
          path,
          {code: 'required'},
          'warningExpiresAt is required when isWarning is true',
        );
      } else if (
        warningExpiresAt !== storedItem?.warningExpiresAt &&
        new Date(warningExpiresAt) <= getNow()
      ) {
        addFieldIssue(
          context,
          path,
          {code: 'end_in_past'},
          `warningExpiresAt (${warningExpiresAt}) must be in the future`,
        );
      }
    })
    .transform(({isWarning, sendsPush, pushTopic, ...input}) => ({
      ...input,
      warningExpiresAt: isWarning ? input.warningExpiresAt : null,
      ...(sendsPush && {push: {topic: pushTopic}}),
    }));
}

export type NewsFormValues = z.input<typeof newsFieldsSchema>;
export type NewsFormOutput = z.output<ReturnType<typeof createNewsFormSchema>>;
export type NewsForm = UseFormReturn<NewsFormValues, unknown, NewsFormOutput>;

export function getNewsFormValues(item: NewsItem | null): NewsFormValues {
  return {
    title: item?.title ?? '',
    body: item?.body ?? '',
    imageUrl: item?.imageUrl ?? null,
    links: item?.links ?? [],
    isWarning: Boolean(item?.warningExpiresAt),
    warningExpiresAt: item?.warningExpiresAt ?? null,
    sendsPush: false,
    pushTopic: 'news',
  };
}
