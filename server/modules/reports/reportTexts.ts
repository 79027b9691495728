import type {Locale} from '@townbell/domain/municipality/locale';
import type {ReportCategory} from '@townbell/domain/reports/reportInput';
import type {ReportStatus} from '@townbell/domain/reports/reportStatus';

const ENGLISH_TEXTS = {
  languageTag: 'en-GB',
  categories: {
    damage: 'Damage',
    street_lighting: 'Street lighting',
    waste: 'Waste',
    road_or_path: 'Road or path',
    suggestion: 'Suggestion',
    other: 'Other',
  } satisfies Record<ReportCategory, string>,
  statuses: {
    submitted: 'Submitted',
    received: 'Received',
    in_progress: 'In progress',
    resolved: 'Resolved',
    rejected: 'Rejected',
  } satisfies Record<ReportStatus, string>,
  labels: {
    category: 'Category',
    status: 'Status',
    createdAt: 'Reported',
    position: 'Position',
    contact: 'Contact',
  },
  newReportSubject: (referenceNumber: string) =>
    `New report ${referenceNumber}`,
  newReportFooter:
    'Photos and contact details are in the staff portal of the app.',
  replySubject: (referenceNumber: string) =>
    `Reply to your report ${referenceNumber}`,
  replyIntroduction: (townName: string) =>
    `Hello,\n\n${townName} town hall has replied to your report:`,
  replyFooter: 'You can follow your report in the app under “My reports”.',
  forwardSubject: (referenceNumber: string) => `Report ${referenceNumber}`,
  forwardIntroduction: (senderName: string) =>
    `${senderName} has forwarded this report to you.`,
  reporterPush: {
    title: 'Update on your report',
    body: 'Open the app to see what has changed.',
  },
  subscriberPush: {
    title: 'Update on a report you follow',
    body: 'Open the app to see its new status.',
  },
};

export const REPORT_TEXTS: Record<Locale, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  de: {
    languageTag: 'de-DE',
    categories: {
      damage: 'Schaden',
      street_lighting: 'Straßenbeleuchtung',
      waste: 'Abfall',
      road_or_path: 'Straße oder Weg',
      suggestion: 'Anregung',
      other: 'Sonstiges',
    },
    statuses: {
      submitted: 'Gesendet',
      received: 'Eingegangen',
      in_progress: 'In Bearbeitung',
      resolved: 'Erledigt',
      rejected: 'Abgelehnt',
    },
    labels: {
      category: 'Kategorie',
      status: 'Status',
      createdAt: 'Gemeldet',
      position: 'Ort',
      contact: 'Kontakt',
    },
    newReportSubject: referenceNumber => `Neue Meldung ${referenceNumber}`,
    newReportFooter:
      'Fotos und Kontaktdaten finden Sie im Verwaltungsportal der App.',
    replySubject: referenceNumber =>
      `Antwort auf Ihre Meldung ${referenceNumber}`,
    replyIntroduction: townName =>
      `Guten Tag,\n\ndas Rathaus ${townName} hat auf Ihre Meldung geantwortet:`,
    replyFooter:
      'Den aktuellen Stand sehen Sie in der App unter „Meine Meldungen“.',
    forwardSubject: referenceNumber => `Meldung ${referenceNumber}`,
    forwardIntroduction: senderName =>
      `${senderName} hat diese Meldung an Sie weitergeleitet.`,
    reporterPush: {
      title: 'Neues zu Ihrer Meldung',
      body: 'Öffnen Sie die App, um die Änderung zu sehen.',
    },
    subscriberPush: {
      title: 'Neues zu einer Meldung, der Sie folgen',
      body: 'Öffnen Sie die App, um den neuen Status zu sehen.',
    },
  },
};
