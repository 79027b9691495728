import type {IllustrationName} from '../illustrations/renderIllustration';

export interface WebsitePage {
  menuLabel: string;
  title: string;
  illustration: IllustrationName;
  introduction: string;
  /** Heading and HTML content of each card. */
  sections: [string, string][];
}

export const WEBSITE_PAGES: Record<string, WebsitePage> = {
  '/': {
    menuLabel: 'Home',
    title: 'Welcome to Lindenbrück',
    illustration: 'marketSquare',
    introduction:
      'A market town of 14,200 people on the river Linde, first recorded in 1231.',
    sections: [
      [
        'Citizens’ office',
        'Passports, registration and parking permits. <a href="/services">See all services</a>',
      ],
      [
        'Waste collection',
        'Find out which bin goes out when. <a href="/waste">Collection days</a>',
      ],
      [
        'Plan your visit',
        'The castle, the old town and the river in a day. <a href="/visit">Tips for visitors</a>',
      ],
    ],
  },
  '/services': {
    menuLabel: 'Services',
    title: 'Services at the town hall',
    illustration: 'townHall',
    introduction:
      'Come to Marktplatz 1 on any weekday morning, or call 01234 555 000 for an appointment.',
    sections: [
      [
        'Moving here',
        'Register within two weeks. Bring your ID and your landlord’s confirmation.',
      ],
      [
        'Passports and ID cards',
        'Apply in person with a recent photo. Allow four weeks.',
      ],
      ['Resident parking', 'A permit for the old town costs €60 a year.'],
    ],
  },
  '/waste': {
    menuLabel: 'Waste',
    title: 'Waste and recycling',
    illustration: 'recycling',
    introduction: 'Please put your bins out by 6:00 on collection day.',
    sections: [
      [
        'North of the river',
        'Organic waste on Mondays, general waste on Tuesdays of even weeks.',
      ],
      [
        'South of the river',
        'Organic waste on Wednesdays, general waste on Thursdays of odd weeks.',
      ],
      ['Bulky waste', 'Every household can book two free collections a year.'],
    ],
  },
  '/visit': {
    menuLabel: 'Visit',
    title: 'A day in Lindenbrück',
    illustration: 'castle',
    introduction:
      'Start on the market square, climb to the castle and walk back along the river.',
    sections: [
      [
        'Getting here',
        'Trains run every 30 minutes. <a href="https://regional-rail.example/timetable">Timetable at Regional Rail</a>',
      ],
      [
        'Guided walks',
        'Meet at the market fountain on Saturdays at 11:00. No booking is needed.',
      ],
    ],
  },
};
