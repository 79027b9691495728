import type {Phone} from './Phone';

export const NEWS_TITLE = 'Linden bridge closed until Friday';
export const NEWS_BODY =
  'The high water has damaged a pier. Please use the footbridge at the mill.';

/** Opens the composer from the staff news list, fills in the required fields and switches the push message on. */
export async function fillNewsComposer(phone: Phone) {
  const {page} = phone;
  await phone.navigate('StaffNewsList');
  await page.getByRole('button', {name: 'Write news'}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill(NEWS_TITLE);
  await page.getByRole('textbox', {name: 'Text'}).fill(NEWS_BODY);
  await page.getByRole('switch', {name: 'Send a push notification'}).click();
}
