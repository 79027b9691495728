import type {OfferStatus} from '@townbell/domain/content/offer';

import type {IllustrationName} from '../illustrations/renderIllustration';

interface DemoOffer {
  id: string;
  placeId: string;
  title: string;
  text: string;
  image?: IllustrationName;
  discountLabel?: string;
  /** The first and the last day, counted from today. */
  days: [number, number];
  status?: OfferStatus;
}

export const OFFERS: DemoOffer[] = [
  {
    id: 'coffee-and-cake',
    placeId: 'cafe-brueckner',
    title: 'Coffee and cake',
    text: 'Any slice from the counter with a coffee or tea, every afternoon from 14:00. Just show this offer when you order.',
    image: 'cupAndCake',
    discountLabel: '−20%',
    days: [-3, 6],
  },
  {
    id: 'bike-hire',
    placeId: 'bicycle-shop',
    title: 'Bike hire, full day',
    text: 'Hire two touring bikes and pay for one. Helmets, locks and a route map are included.',
    image: 'bicycle',
    discountLabel: '2 for 1',
    days: [-4, 17],
  },
  {
    id: 'book-sale',
    placeId: 'bookshop',
    title: 'Walking guides and maps',
    text: 'Save on every guide and map of the Linde valley.',
    image: 'books',
    discountLabel: '−10%',
    days: [-6, 12],
  },
  {
    id: 'pizza-lunch',
    placeId: 'pizzeria',
    title: 'Lunchtime pizza and a drink',
    text: 'Any classic pizza with a soft drink, Tuesday to Friday until 14:00.',
    image: 'pizza',
    discountLabel: '€9.50',
    days: [-10, 30],
  },
  {
    id: 'wine-sample',
    placeId: 'wine-cellar',
    title: 'Taste the new vintage',
    text: 'A glass of our castle Riesling with every cheese board. Over-18s only.',
    image: 'wine',
    discountLabel: 'Free glass',
    days: [-2, 9],
  },
  {
    id: 'bouquet',
    placeId: 'florist',
    title: 'Bouquet of the week',
    text: 'Seasonal flowers from our own nursery, tied while you wait.',
    image: 'flowers',
    discountLabel: '€12',
    days: [-1, 5],
  },
  {
    id: 'family-cinema',
    placeId: 'cinema',
    title: 'Free popcorn with every family ticket',
    text: 'For all screenings that start before 18:00.',
    image: 'cinema',
    days: [-8, 21],
  },
  {
    id: 'castle-supper',
    placeId: 'castle-tavern',
    title: 'Walkers’ supper',
    text: 'Come up on foot and your first drink is on us.',
    discountLabel: 'Free drink',
    days: [-5, 25],
  },
  {
    id: 'vegetable-box',
    placeId: 'farm-shop',
    title: 'Your first vegetable box',
    text: 'A week of vegetables for two people, picked that morning.',
    image: 'marketStall',
    discountLabel: '−25%',
    days: [-7, 40],
  },
  {
    id: 'evening-bread',
    placeId: 'bakery',
    title: 'Bread at half price after 17:00',
    text: 'Help us to waste less: all loaves are reduced in the last hour.',
    image: 'bread',
    discountLabel: '−50%',
    days: [4, 34],
  },
  {
    id: 'sunday-breakfast',
    placeId: 'cafe-brueckner',
    title: 'Sunday breakfast for two',
    text: 'Rolls, eggs, cheese and a pot of coffee.',
    image: 'cafeFront',
    discountLabel: '€24',
    days: [10, 38],
    status: 'draft',
  },
  {
    id: 'sundae',
    placeId: 'cafe-brueckner',
    title: 'Cherry sundae week',
    text: 'Our cherry cake, reinvented as a sundae.',
    image: 'iceCream',
    discountLabel: '−15%',
    days: [-21, -14],
    status: 'ended',
  },
];
