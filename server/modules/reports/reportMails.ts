import type {Locale} from '@townbell/domain/municipality/locale';
import type {Municipality} from '@townbell/domain/municipality/municipality';
import type {ReportForwardInput} from '@townbell/domain/reports/staffReport';

import type {Mail} from '../mail/mailer';
import type {ReportRow} from './schema';
import {REPORT_TEXTS} from './reportTexts';

type MailContent = Pick<Mail, 'subject' | 'text'>;

export interface Forwarding extends ReportForwardInput {
  senderName: string;
  senderEmail: string;
}

function joinParagraphs(...paragraphs: (string | null)[]): string {
  return paragraphs.filter(paragraph => paragraph !== null).join('\n\n');
}

function formatSummary(
  report: ReportRow,
  locale: Locale,
  timeZone: string,
): string {
  const {languageTag, labels, categories, statuses} = REPORT_TEXTS[locale];
  const createdAt = report.createdAt.toLocaleString(languageTag, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone,
  });
  const [lat, lon] = [report.lat.toFixed(6), report.lon.toFixed(6)];
  return [
    `${labels.category}: ${categories[report.category]}`,
    `${labels.status}: ${statuses[report.status]}`,
    `${labels.createdAt}: ${createdAt}`,
    `${labels.position}: ${lat}, ${lon}`,
    `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=18/${lat}/${lon}`,
  ].join('\n');
}

function formatContact(
  {contactName, contactEmail}: ReportRow,
  locale: Locale,
): string | null {
  const details = [contactName, contactEmail].filter(detail => detail !== null);
  return details.length === 0
    ? null
    : `${REPORT_TEXTS[locale].labels.contact}: ${details.join(', ')}`;
}

/** Has no photos and no contact details, because erasure cannot reach a mailbox. */
export function composeNewReportMail(
  report: ReportRow,
  {locale, timeZone}: Municipality,
): MailContent {
  const texts = REPORT_TEXTS[locale];
  return {
    subject: `${texts.newReportSubject(report.referenceNumber)}: ${texts.categories[report.category]}`,
    text: joinParagraphs(
      report.description,
      formatSummary(report, locale, timeZone),
      texts.newReportFooter,
    ),
  };
}

/** Omits the description: nobody has verified the address, so a reporter could otherwise send text to a stranger. */
export function composeReplyMail(
  report: ReportRow,
  reply: string,
  {name, timeZone}: Municipality,
): MailContent {
  const texts = REPORT_TEXTS[report.locale];
  return {
    subject: texts.replySubject(report.referenceNumber),
    text: joinParagraphs(
      texts.replyIntroduction(name),
      reply,
      formatSummary(report, report.locale, timeZone),
      texts.replyFooter,
    ),
  };
}

export function composeForwardMail(
  report: ReportRow,
  forwarding: Forwarding,
  {locale, timeZone}: Municipality,
): MailContent {
  const texts = REPORT_TEXTS[locale];
  return {
    subject: `${texts.forwardSubject(report.referenceNumber)}: ${texts.categories[report.category]}`,
    text: joinParagraphs(
      texts.forwardIntroduction(forwarding.senderName),
      forwarding.text,
      '---',
      report.description,
      formatSummary(report, locale, timeZone),
      forwarding.includesContact ? formatContact(report, locale) : null,
    ),
  };
}
