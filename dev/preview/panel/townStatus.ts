import type {Municipality} from '@townbell/domain/municipality/municipality';

export interface MailboxMessage {
  recipients: string[];
  subject: string;
  text: string;
  signInCode: string | null;
}

/** What `npm run dev` serves to the control panel. */
export interface TownStatus extends Pick<
  Municipality,
  'name' | 'center' | 'boundingBox' | 'timeZone'
> {
  isDemo: boolean;
  /** Oldest first. */
  messages: MailboxMessage[];
}
