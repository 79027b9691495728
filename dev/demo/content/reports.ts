import type {ReportCategory} from '@townbell/domain/reports/reportInput';
import type {StaffSetStatus} from '@townbell/domain/reports/reportStatus';

import type {IllustrationName} from '../illustrations/renderIllustration';
import type {Point} from '../map/planGeometry';

export interface DemoReport {
  ageHours: number;
  category: ReportCategory;
  description: string;
  position: Point;
  photos?: IllustrationName[];
  contactName?: string;
  contactEmail?: string;
  /** Staff actions in order, about a day apart. */
  actions?: {status?: StaffSetStatus; reply?: string; note?: string}[];
}

/** Oldest first, which is the order of their reference numbers. */
export const REPORTS: DemoReport[] = [
  {
    ageHours: 411,
    category: 'waste',
    description:
      'The bin at the bus station has been overflowing since the weekend.',
    position: [330, -550],
    actions: [
      {
        status: 'resolved',
        reply:
          'Emptied this morning. We have added a second weekly collection.',
      },
    ],
  },
  {
    ageHours: 330,
    category: 'other',
    description:
      'My neighbour’s hedge is growing over the fence into my garden.',
    position: [-900, 450],
    contactName: 'Peter Lang',
    actions: [
      {
        status: 'rejected',
        reply:
          'This is private land, so the town cannot act. The mediation service at the town hall can help free of charge.',
      },
    ],
  },
  {
    ageHours: 215,
    category: 'street_lighting',
    description:
      'The lamp at the footbridge has been off since Monday. The steps are very dark.',
    position: [-300, 145],
    photos: ['streetLamp'],
    contactName: 'Miriam Sauer',
    contactEmail: 'miriam.sauer@mail.example',
    actions: [
      {status: 'received'},
      {
        status: 'in_progress',
        note: 'Lamp 214. The glass is cracked too; a new lantern is in stock.',
      },
      {
        status: 'resolved',
        reply: 'We replaced the lamp this morning. Thank you for telling us.',
      },
    ],
  },
  {
    ageHours: 150,
    category: 'road_or_path',
    description:
      'Deep pothole on the cycle lane at Mühlweg, just before the bridge. Cyclists swerve into the traffic to avoid it.',
    position: [-780, -370],
    photos: ['pothole', 'roadworks'],
    contactName: 'Deniz Aydin',
    contactEmail: 'deniz.aydin@mail.example',
    actions: [
      {status: 'received'},
      {
        note: 'Inspected: 60 cm wide, 9 cm deep. Added to the contractor’s next round.',
      },
      {
        status: 'in_progress',
        reply: 'We have fenced it off and booked the repair for next week.',
      },
    ],
  },
  {
    ageHours: 100,
    category: 'suggestion',
    description:
      'Could we have more bicycle stands outside the library? They are all taken by the afternoon.',
    position: [-300, -160],
    photos: ['bicycle'],
    contactEmail: 'l.hartmann@mail.example',
    actions: [
      {
        status: 'received',
        reply: 'Good idea. We have passed it on for the cycling plan.',
      },
    ],
  },
  {
    ageHours: 74,
    category: 'damage',
    description:
      'Two slats of the bench in the Stadtgarten are broken and have sharp splinters.',
    position: [280, -45],
    photos: ['brokenBench'],
    actions: [
      {
        status: 'in_progress',
        note: 'Taped off. The workshop is cutting new slats.',
      },
    ],
  },
  {
    ageHours: 45,
    category: 'road_or_path',
    description:
      'A paving stone beside the market fountain is loose and tips when you step on it.',
    position: [15, 20],
    actions: [{status: 'received'}],
  },
  {
    ageHours: 20,
    category: 'damage',
    description:
      'The chain of the left swing is almost worn through at the top.',
    position: [-195, 600],
    photos: ['playground'],
    contactName: 'Sofia Marino',
    contactEmail: 'sofia.marino@mail.example',
  },
  {
    ageHours: 6,
    category: 'street_lighting',
    description: 'The lamp outside the station flickers all night.',
    position: [420, -650],
    photos: ['streetLamp'],
  },
  {
    ageHours: 1,
    category: 'waste',
    description: 'Bags dumped beside the glass containers. One has split open.',
    position: [-785, 640],
    photos: ['waste'],
  },
];
