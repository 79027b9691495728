export const TEST_BUSINESS_ID = 'brueckner';

export const BUSINESSES = [
  {
    id: TEST_BUSINESS_ID,
    name: 'Café und Bäckerei Brückner',
    placeIds: ['cafe-brueckner', 'bakery'],
  },
  {id: 'radhaus', name: 'Radhaus', placeIds: ['bicycle-shop']},
  {id: 'buchladen-linde', name: 'Buchladen Linde', placeIds: ['bookshop']},
  {id: 'da-lucia', name: 'Pizzeria Da Lucia', placeIds: ['pizzeria']},
  {
    id: 'schlossweingut',
    name: 'Schlossweingut Lindenbrück',
    placeIds: ['wine-cellar', 'castle-tavern'],
  },
  {id: 'blumen-vogt', name: 'Blumen Vogt', placeIds: ['florist']},
  {id: 'capitol', name: 'Capitol cinema', placeIds: ['cinema']},
  {id: 'sonnenhof', name: 'Sonnenhof farm', placeIds: ['farm-shop']},
];
