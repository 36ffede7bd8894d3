import { z } from 'zod';
import type { DeliveryMode } from '@/api/contract/delivery';
import type { Stage } from '@/api/contract/shipments';
import { CarrierError, type History } from '../carrier';
import type { PochtaConfig } from '../environment';
import { badCredentials, badReply, parseReply, send, throwIfFailed } from '../transport/http';
import { moment, oldestFirst } from '../transport/values';

const code = z.object({ Id: z.coerce.number(), Name: z.string().optional() });

export const operation = z
  .object({
    OperationParameters: z.object({
      OperType: code,
      OperAttr: code.optional().catch(undefined),
      OperDate: moment,
    }),
    AddressParameters: z
      .object({ OperationAddress: z.object({ Description: z.string() }) })
      .nullish()
      .catch(null),
  })
  .transform(({ OperationParameters: { OperType, OperAttr, OperDate }, AddressParameters }) => ({
    type: OperType.Id,
    attribute: OperAttr?.Id ?? 0,
    title: [OperType.Name ?? `операция ${OperType.Id}`, OperAttr?.Name].filter(Boolean).join(', '),
    at: OperDate,
    location: AddressParameters?.OperationAddress.Description ?? null,
  }));
type Operation = z.output<typeof operation>;

// An empty element is read as an empty string.
const records = z.union([z.literal(''), z.object({ historyRecord: z.array(operation).default([]) })]);
const envelope = z.object({
  Envelope: z.object({
    Body: z.object({
      Fault: z.unknown().optional(),
      getOperationHistoryResponse: z.object({ OperationHistoryData: records }).optional(),
    }),
  }),
});

/** A stage, the operation's type, and the attributes that it needs, if any. The first match counts. */
const STAGES: [Stage, number[], number[]?][] = [
  ['delivered', [2], [1, 3, 5, 6, 8, 10, 11, 12, 13, 15, 17, 18, 19, 21, 23, 25, 26, 27]],
  ['returned', [2], [2, 4, 7, 9, 16, 20, 22, 24, 28, 29, 30, 31]],
  ['returned', [62]],
  ['returning', [3]],
  ['lost', [5], [1]],
  ['lost', [16, 18]],
  ['cancelled', [46]],
  ['ready_for_pickup', [8], [2, 9, 10, 14, 27, 28, 33, 35, 39, 42, 43, 56, 57, 58, 59, 60, 74]],
  ['ready_for_pickup', [6]],
  ['in_transit', [1, 4, 8, 13, 31, 61]],
  ['booked', [20, 27, 28, 37, 47]],
];
const ALERT_TYPES = [5, 7, 12, 15, 16, 17, 18, 22, 23, 26, 35, 42, 44, 48, 50, 51, 1027];

function stageOf({ type, attribute }: Operation): Stage | undefined {
  return STAGES.find(
    ([, types, attributes]) => types.includes(type) && (attributes?.includes(attribute) ?? true),
  )?.[0];
}

export function historyOf(operations: Operation[], mode: DeliveryMode): History {
  const history: History = { events: [], alerts: [], keptUntil: null };
  for (const one of oldestFirst(operations)) {
    const stage = stageOf(one);
    if (ALERT_TYPES.includes(one.type) || (one.type === 2 && !stage))
      history.alerts.push(`Почта России: ${one.title}`);
    // A courier's parcel reaches the last office on its way to the door, and does not wait there.
    const isPassing = stage === 'ready_for_pickup' && mode === 'door';
    if (stage)
      history.events.push({ stage: isPassing ? 'in_transit' : stage, at: one.at, location: one.location });
  }
  return history;
}

export async function readOperations(
  config: PochtaConfig,
  barcode: string,
  timeoutMs: number,
): Promise<Operation[]> {
  const { XMLBuilder, XMLParser, XMLValidator } = await import('fast-xml-parser');
  const body = new XMLBuilder({ ignoreAttributes: false }).build({
    'soap:Envelope': {
      '@_xmlns:soap': 'http://www.w3.org/2003/05/soap-envelope',
      '@_xmlns:oper': 'http://russianpost.org/operationhistory',
      '@_xmlns:data': 'http://russianpost.org/operationhistory/data',
      'soap:Body': {
        'oper:getOperationHistory': {
          'data:OperationHistoryRequest': {
            'data:Barcode': barcode,
            'data:MessageType': 0,
            'data:Language': 'RUS',
          },
          'data:AuthorizationHeader': {
            'data:login': config.POCHTA_TRACKING_LOGIN,
            'data:password': config.POCHTA_TRACKING_PASSWORD,
          },
        },
      },
    },
  });
  const headers = { 'content-type': 'application/soap+xml;charset=UTF-8' };
  const reply = await send(config.POCHTA_TRACKING_URL, { method: 'POST', headers, body }, timeoutMs);
  const xml = reply.body.toString();
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (tag) => tag === 'historyRecord',
  });
  const parsed: unknown = XMLValidator.validate(xml) === true ? parser.parse(xml) : undefined;

  // A fault's text is not passed on, since it can quote the login.
  if (envelope.safeParse(parsed).data?.Envelope.Body.Fault !== undefined) {
    if (xml.includes('AuthorizationFault')) throw badCredentials();
    const failure = xml.includes('OperationHistoryFault') ? 'refused' : 'unknown';
    throw new CarrierError(failure, 'Почта России не выдала историю отправления', 'soap_fault');
  }
  throwIfFailed(reply.status, undefined, []);
  const found = parseReply(envelope, parsed).Envelope.Body.getOperationHistoryResponse?.OperationHistoryData;
  if (found === undefined) throw badReply();
  return found === '' ? [] : found.historyRecord;
}
