import { contract } from '@erp/domain/contract';
import { fieldCatalog } from '@erp/domain/field-catalog';
import { describe, expect, onTestFinished, test } from 'vitest';
import * as z from 'zod';
import { testServer } from '../support/test-server';
import { takeTour } from '../tour/tour';
import { comparable, differences, observeHiding } from './observe';

const server = await testServer();
server.clock.now = () => new Date('2027-03-10T03:00:00Z');

const usual = await takeTour(server);
const hideable = fieldCatalog().flatMap(({ entity, field, accesses }) =>
  accesses.includes('hidden') ? `${entity}.${field}` : [],
);
const valuesOf = (name) => usual.planted.filter(({ field }) => field === name).map(({ value }) => value);

/** Short values, such as a VAT rate of 10, turn up by chance. Changing them finds their leaks instead. */
const markersOf = (name) =>
  valuesOf(name).flatMap((value) =>
    typeof value !== 'object' && String(value).length > 5 ? withoutMarks(String(value)) : [],
  );
const withoutMarks = (text) => text.replace(/(?<=\d)[.,](?=\d)/g, '');

async function leaksOf(fields, { byChanging }) {
  const seen = await observeHiding(server, usual, fields);
  const markers = fields.flatMap(markersOf);
  // An unknown code comes back as the barcode for a new item. That is the caller's own input.
  const holdsMarker = ({ content }) =>
    markers.some((marker) =>
      withoutMarks(JSON.stringify(comparable(content)))
        .replace(`"newBarcode":"${marker}"`, '')
        .includes(marker),
    );
  const leaks = seen.filter(holdsMarker).map(({ where }) => `${where} holds it`);
  if (byChanging) {
    const changed = await observeHiding(server, await takeTour(server, fields), fields);
    leaks.push(
      ...seen.flatMap(({ where, content }, index) =>
        differences(comparable(content), comparable(changed[index].content)).map(
          (path) => `${where} ${path} follows it`,
        ),
      ),
    );
  }
  // The size of a photo is told only to the person who has just sent it.
  return [...new Set(leaks)].filter((leak) => leak !== 'files/upload .size follows it');
}

const isFreeText = (name) => String(valuesOf(name)[0]).startsWith('planted in');

test('the tour plants every field that can be hidden', () => {
  expect(hideable.filter((name) => !valuesOf(name).length)).toEqual([]);
});

test.each(hideable)('nothing shows or follows a hidden %s', async (name) => {
  expect(await leaksOf([name], { byChanging: !isFreeText(name) })).toEqual([]);
});

// Nothing is worked out from free text, so one changed company serves all such fields.
test('nothing follows hidden free text', async () => {
  expect(await leaksOf(hideable.filter(isFreeText), { byChanging: true })).toEqual([]);
});

describe('with a tag removed, the sweep finds', () => {
  function untag(name, key) {
    const { output } = contract[name];
    contract[name].output = output.extend({ [key]: z.int() });
    onTestFinished(() => void (contract[name].output = output));
  }

  test('the value itself', async () => {
    untag('items/get', 'price');
    expect(await leaksOf(['Item.price'], { byChanging: false })).toEqual([
      'items/get holds it',
      'live items/get holds it',
    ]);
  });

  test('a figure worked out from it', async () => {
    untag('stock/byItem', 'value');
    expect(await leaksOf(['Item.cost'], { byChanging: true })).toContain('stock/byItem .value follows it');
  });
});
