import * as z from 'zod';
import { languages } from './text';

/** The server's clock in milliseconds, on every answer. It also tells our answers from a Wi-Fi login page's. */
export const SERVER_TIME_HEADER = 'erp-time';

export interface FailureDetails {
  /** The input that the message is about, as a dotted path. */
  field?: string;
  /** Marks a warning: sending the command again with this input set to true goes ahead. */
  confirm?: string;
}

/** The body of every answer other than 200. */
export interface Failure {
  code: string;
  message: string;
  details?: FailureDetails;
}

/** A fault that says nothing about the request itself, which may be sent again as it is. */
export const isPassingFault = (status: number): boolean => [401, 408, 429].includes(status) || status >= 500;

const subscriptionId = z.union([z.string().max(100), z.int()]);
export type SubscriptionId = z.infer<typeof subscriptionId>;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(2000), language: z.enum(languages).optional() }),
  z.object({
    type: z.literal('subscribe'),
    id: subscriptionId,
    name: z.string().max(100),
    input: z.unknown().optional(),
  }),
  z.object({ type: z.literal('unsubscribe'), id: subscriptionId }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'data'; id: SubscriptionId; data: unknown }
  | ({ type: 'error'; id?: SubscriptionId; status: number } & Failure);
