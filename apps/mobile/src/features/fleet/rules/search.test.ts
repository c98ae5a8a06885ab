import { expect, test } from '@jest/globals';
import { aMiner, aPicture } from '../testing/machines';
import { relist, searchListing } from './list-entries';

const names = ['Hall A Aisle 1-2', 'Hall A Aisle 11-1', 'Hall B Aisle 1-1', 'A01', 'A10', 'Galpão'];
const machines = names.map((name, index) => aMiner(`A1FF000${index}`, {}, { name }));
const listing = relist([], aPicture(machines).machines);

test.each([
  ['hall a aisle 1', ['Hall A Aisle 1-2']],
  [' AISLE  1 ', ['Hall A Aisle 1-2', 'Hall B Aisle 1-1']],
  ['aisle 1 1', ['Hall B Aisle 1-1']],
  ['hall b aisle 2', []],
  ['a1', ['A01']],
  ['galp', ['Galpão']],
  ['ff0004', ['A10']],
  ['#', []],
])('a search for "%s" finds %j', (search, found) => {
  expect(searchListing(listing, search).map(({ name }) => name)).toEqual(found);
});
