import {getLinkPolicy} from './linkPolicy';

it.each([
  ['https://town.example/waste?week=2#bins', 'internal'],
  ['HTTPS://TOWN.example:443/', 'internal'],
  ['https://www.town.example/', 'internal'],
  ['https://town.example.other.example/', 'external'],
  ['https://town.example@other.example/', 'external'],
  ['https://shop.town.example/', 'external'],
  ['https://town.example:8443/', 'external'],
  ['http://town.example/', 'external'],
  ['tel:+491234555000', 'external'],
  ['mailto:office@town.example', 'external'],
  ['javascript:void(0)', 'blocked'],
  ['file:///document.pdf', 'blocked'],
  ['intent://scan/#Intent;end', 'blocked'],
  ['data:text/html,page', 'blocked'],
  ['blob:https://town.example/1', 'blocked'],
  ['not a URL', 'blocked'],
])('classifies %s as %s', (url, expectedPolicy) => {
  expect(getLinkPolicy(url, 'https://town.example/en/')).toBe(expectedPolicy);
});

it('accepts a redirect to HTTPS without www', () => {
  expect(
    getLinkPolicy('https://town.example/', 'http://www.town.example'),
  ).toBe('internal');
});
