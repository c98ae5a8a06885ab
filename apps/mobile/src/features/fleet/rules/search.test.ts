import { expect, test } from '@jest/globals';
import { aMiner, aPicture } from '../testing/machines';
import { updateEntries } from './list-entries';
import { search } from './search';

const whatsminer = { model: 'WhatsMiner M50', firmware: 'Vnish 1.2.6', agentId: 'north' };
const worker = { pool: { url: 'stratum+tcp://localhost:3333', worker: 'maria.shed' } };
const machines = [
  ['Hall A Aisle 1-2', { address: '127.0.0.5' }],
  ['Hall A Aisle 11-1', { address: '127.0.0.50' }],
  ['Hall B Aisle 1-1', whatsminer],
  ['Aisle 4 #1', { agentId: 'north' }],
  ['Aisle 23'],
  ['A01'],
  ['A10'],
  ['Galpão', {}, worker],
].map(([name, rest, reading], index) =>
  aMiner(`A1FF000${index}`, reading, { name, model: 'Antminer S19', ...rest }),
);
const entries = updateEntries([], aPicture(machines).machines);
const sites = new Map([['north', 'North Farm']]);

test.each([
  ['hall a aisle 1', ['Hall A Aisle 1-2']],
  ['aisle 1 hall a', ['Hall A Aisle 1-2']],
  [' AISLE  1 ', ['Hall A Aisle 1-2', 'Hall B Aisle 1-1']],
  ['aisle 1 1', ['Hall B Aisle 1-1']],
  ['aisle 1 · 1', ['Hall B Aisle 1-1']],
  ['aisle 2', []],
  ['hall b aisle 2', []],
  ['a1', ['A01']],
  ['galp', ['Galpão']],
  ['ff0006', ['A10']],
  ['s19 0006', ['A10']],
  ['m50', ['Hall B Aisle 1-1']],
  ['vnish whats', ['Hall B Aisle 1-1']],
  ['127.0.0.5', ['Hall A Aisle 1-2']],
  ['north', ['Aisle 4 #1', 'Hall B Aisle 1-1']],
  ['s19 north', ['Aisle 4 #1']],
  ['north aisle 1', ['Hall B Aisle 1-1']],
  ['maria.shed', ['Galpão']],
  ['site.A1FF0005', ['A01']],
  ['#', []],
])('a search for "%s" finds %j', (text, found) => {
  expect(search(entries, sites, text).map(({ texts }) => texts.name)).toEqual(found);
});
