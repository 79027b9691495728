import {parseLegalParagraphs} from './legalParagraphs';

it('reads a short line above sentences as a heading, also with Windows line ends', () => {
  expect(
    parseLegalParagraphs('Reports\r\nWe store them.\r\n\r\nAsk us.\r\n'),
  ).toEqual([
    {heading: 'Reports', body: 'We store them.'},
    {heading: null, body: 'Ask us.'},
  ]);
});

it.each([
  'Town hall\nMarktplatz 1',
  'We store reports.\nWe delete them later.',
])('finds no heading in %j', text => {
  expect(parseLegalParagraphs(text)).toEqual([{heading: null, body: text}]);
});
