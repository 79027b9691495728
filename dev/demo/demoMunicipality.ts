import {DEMO_TOWN} from './demoTown';

const IMPRINT = `Town of Lindenbrück
Marktplatz 1, 72999 Lindenbrück

The town is a corporation under public law and is represented by its mayor.

Phone: 01234 555 000
E-mail: rathaus@lindenbrueck.example

The press office, at the same address, is responsible for the content of this app. Businesses are responsible for their own offers.`;

const PRIVACY_NOTICE = `Who is responsible
The Town of Lindenbrück, Marktplatz 1, 72999 Lindenbrück. You can reach our data protection officer at datenschutz@lindenbrueck.example.

Using the app
You need no account, and the app contains no advertising or tracking. Distances and nearby offers are worked out on your phone. The map and the town's content come from our own server, which sees your IP address while it answers. On Android the map view is part of Google Play services, which contacts Google.

Reports
When you send a report we store its text, photos and map pin, a device identifier and, if you give them, your name and e-mail address. Only you and the staff who handle reports can read it. People who report a problem nearby see its category, position and status. We keep closed reports for 365 days.

Notifications
If you switch notifications on, we store a device identifier, your language and the topics you chose.

Your rights
You can ask to see, correct or erase your data, and you can complain to the state data protection commissioner.`;

const ACCESSIBILITY_STATEMENT = `The Town of Lindenbrück wants everyone to be able to use this app. It is designed for screen readers, large text and dark mode.

Known barriers
The map, the camera view and the 360° tours are visual. Every place on the map is also available in a list. Photos supplied by businesses have no description.

Tell us about a barrier
Write to barrierefrei@lindenbrueck.example or call 01234 555 000. We answer within four weeks. If our answer does not help, you can contact the state's conciliation office for accessibility.`;

/** Returns the content of the municipality file. `demoServerUrl` is the origin of the tiles and the website. */
export function createDemoMunicipality(demoServerUrl: string) {
  return {
    ...DEMO_TOWN,
    countryCode: 'de',
    regionName: 'Baden-Württemberg',
    magneticDeclinationDeg: 3.6,
    websiteUrl: `${demoServerUrl}/`,
    emergencyPhone: '112',
    reportNotificationEmail: 'reports@lindenbrueck.example',
    reportRetentionDays: 365,
    eventFeeds: [],
    tileSources: {
      standard: {
        urlTemplate: `${demoServerUrl}/standard/{z}/{x}/{y}.png`,
        attribution: '© Lindenbrück survey office',
        maxZoom: 19,
        tileSizePx: 512 as const,
      },
      satellite: {
        urlTemplate: `${demoServerUrl}/satellite/{z}/{x}/{y}.png`,
        attribution: '© Lindenbrück survey office, aerial view',
        maxZoom: 19,
        tileSizePx: 512 as const,
      },
    },
    legal: {
      imprint: IMPRINT,
      privacyNotice: PRIVACY_NOTICE,
      accessibilityStatement: ACCESSIBILITY_STATEMENT,
    },
  };
}
