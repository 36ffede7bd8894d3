import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020';
import { describe, expect, test } from 'vitest';
import { outcomeOf, printReply } from '@/api/server/delivery/cdek';
import { historyOf as cdekHistory, orderReply } from '@/api/server/delivery/cdek/statuses';
import { dellinCode, terminalFile } from '@/api/server/delivery/dellin/directory';
import { apiLimit, batchReply } from '@/api/server/delivery/pochta';
import { cleanAddresses } from '@/api/server/delivery/pochta/parcels';
import { historyOf as pochtaHistory, operation } from '@/api/server/delivery/pochta/tracking';
import { demoPlace } from '@/api/server/demo/carriers/towns';
import { carrierForEachTest, priceOf } from '../support/carriers';

const sample = (name: string) => JSON.parse(readFileSync(`../shared/samples/carriers/${name}.json`, 'utf8'));

describe('CDEK', () => {
  const { carrier, request, quote, book, replyOnce, sent } = carrierForEachTest('courier_network');
  const bundle = sample('cdek/openapi-bundle');

  /** The specification allows any extra field, which would let a misspelt one through. */
  function problemsOf(name: string, body: unknown) {
    const closed = JSON.parse(JSON.stringify(bundle.schemas[3].schema.components), (_key, value) =>
      value?.properties ? { ...value, additionalProperties: false } : value,
    );
    const ajv = new Ajv({
      strict: false,
      validateFormats: false,
      validateSchema: false,
      unicodeRegExp: false,
      allErrors: true,
    });
    const validate = ajv.compile({ $ref: `#/components/schemas/${name}`, components: closed });
    return validate(body) ? [] : validate.errors;
  }

  test('the requests that we send satisfy the OpenAPI, with packages as a list', async () => {
    const [point] = await carrier().points(demoPlace('Екатеринбург'));
    await carrier().labels(await book(request({ mode: 'point', pointCode: point!.code })), 1);
    const heavy = request({ boxesKg: [45, 45] });
    await book({ ...heavy, from: { ...heavy.from, pointCode: null } });

    const calls = {
      CalculatorTariffWithServicesRequestDto: sent(/calculator\/tariffAndService$/),
      OrderCreateRequestDto: sent(/v2\/orders$/),
      BarcodeRequestDto: sent(/print\/barcodes$/),
    };
    const problems = Object.entries(calls).map(([name, bodies]) =>
      bodies.map((body) => problemsOf(name, body)),
    );
    expect(problems).toEqual([[[], [], []], [[], []], [[]]]);
    const [order] = calls.OrderCreateRequestDto;
    expect(problemsOf('OrderCreateRequestDto', { ...order, packages: order.packages[0] })).not.toEqual([]);
  });

  test('a recorded point, error, acceptance, order and label are read', async () => {
    replyOnce(/deliverypoints/, sample('cdek/deliverypoint'));
    expect(await carrier().points(demoPlace('Москва'))).toMatchObject([
      { code: 'MSK2', city: 'Москва', maxTotalWeightG: 35_000, maxSidesMm: [2200, 1200, 800] },
    ]);
    replyOnce(/calculator/, sample('cdek/calculator-error'));
    expect(await quote()).toEqual({
      kind: 'no_price',
      reason: expect.stringContaining('[from_location] is empty'),
    });
    expect(outcomeOf(orderReply.parse(sample('cdek/order-create-accepted')), 'A')).toEqual({
      kind: 'pending',
    });

    const order = orderReply.parse(sample('cdek/order-get'));
    expect(outcomeOf(order, 'A')).toMatchObject({ booking: { trackingNos: ['10000000001'] } });
    expect(cdekHistory(order).events).toEqual([
      { stage: 'booked', at: '2026-10-15T11:53:43.000Z', location: 'Офис СДЭК' },
    ]);
    expect(printReply.parse(sample('cdek/label-ready')).entity.statuses.at(-1)?.code).toBe('READY');
  });

  test('the sums of the recorded order give 279.07, not 225', async () => {
    const result = { ...sample('cdek/order-get').entity.delivery_detail, period_min: 1, period_max: 1 };
    replyOnce(/calculator/, { tariff_codes: [{ tariff_code: '136', result }] });
    expect(priceOf(await quote({ mode: 'point' })).priceKopecks).toBe(27_907);
  });

  test('every status of the guide’s table has a stage, but for the two that precede a booking', () => {
    const guide: string = JSON.stringify(bundle.schemas[0].schema);
    const table = guide
      .split(/\\n(?!\|)/)
      .find((block) => block.includes('\\n| RECEIVED_AT_SHIPMENT_WAREHOUSE'));
    const codes = [...new Set(table?.match(/(?<=\\n\| ?)[A-Z_]{6,}/g))];
    const order = sample('cdek/order-get');
    const unmapped = codes.filter((code) => {
      const statuses = [{ code, date_time: '2027-01-12T10:00:00+0000' }];
      return cdekHistory(orderReply.parse({ entity: { ...order.entity, statuses } })).events.length === 0;
    });
    expect(codes.length).toBeGreaterThan(25);
    expect(unmapped).toEqual(['ACCEPTED', 'INVALID']);
  });
});

test('Dellin’s directory is read whole, without the terminals that hand out nothing', () => {
  const towns = terminalFile.parse(sample('dellin/terminals-v3'));
  expect([towns.size, [...towns.values()].flat().length]).toEqual([228, 269]);
  expect(towns.get(dellinCode('0200000100000'))?.[0]?.city).toBe('Уфа');
});

describe('Pochta', () => {
  const { carrier, quote, replyOnce } = carrierForEachTest('post');

  test('the recorded tariff is 746.01 with VAT', async () => {
    replyOnce(/tariff/, sample('pochta/otpravka-tariff'));
    expect(priceOf(await quote())).toMatchObject({ priceKopecks: 74_601, minDays: 38, maxDays: 40 });
  });

  test('a recorded office is read with its hours', async () => {
    replyOnce(/by-address/, sample('pochta/post-office-by-address'));
    replyOnce(/685000/, sample('pochta/post-office'));
    replyOnce(/nearby/, [sample('pochta/post-office')]);
    expect(await carrier().points({ ...demoPlace('Москва'), name: 'Магадан', fiasId: null })).toMatchObject([
      { code: '685000', city: 'Магадан', hours: 'Пн–Пт 10:00–19:00 (перерыв 14:00–15:00)' },
    ]);
  });

  test('a recorded search, deletion, batch, address, limit and history are read', async () => {
    const found = sample('pochta/order-search');
    replyOnce(/backlog\/search/, found);
    expect((await carrier().find(found[0]['order-num'], 1)).kind).toBe('booked');
    replyOnce(/1\.0\/backlog$/, sample('pochta/order-delete-not-found'));
    expect(await carrier().cancel({ reference: 'A', ids: ['1'], trackingNos: [], note: null })).toEqual({
      kind: 'cancelled',
    });
    expect(batchReply.parse(sample('pochta/batch-create'))['result-ids']).toEqual(['2319421774']);
    expect(cleanAddresses.parse(sample('pochta/clean-address'))[0].index).toBe('685000');
    expect(apiLimit.parse(sample('pochta/api-limit'))['allowed-count']).toBe(1000);
    const operations = operation.array().parse(sample('pochta/tracking-history-decoded'));
    expect(pochtaHistory(operations, 'point').events).toMatchObject([
      { stage: 'booked', at: '2026-07-25T14:31:59.963Z' },
    ]);
  });

  test('of all operation codes, only a handover to the addressee is a delivery', () => {
    const codes: Record<string, { attributes?: Record<string, string> }> = sample('pochta/operation-codes');
    for (const [type, { attributes = {} }] of Object.entries(codes)) {
      for (const [attribute, title] of Object.entries({ 0: '', ...attributes })) {
        const one = { type: Number(type), attribute: Number(attribute), title, at: '', location: null };
        const stage = pochtaHistory([one], 'point').events[0]?.stage;
        expect(stage === 'delivered', `${type}/${attribute}`).toBe(type === '2' && /адресату/i.test(title));
        if (type === '2' && /отправителю/i.test(title)) expect(stage).toBe('returned');
      }
    }
  });
});
