import { operationOf, type QueuedName } from '@erp/domain/contract';
import { schemaAt } from '@erp/domain/core/schema-walk';
import { happenedAt } from '@erp/domain/core/schemas';
import type { Text } from '@erp/domain/core/text';
import type { Failure } from '@erp/domain/core/wire';

/** A queued write as it is stored. Entries outlive upgrades, so fields may be added here but never changed. */
export interface OutboxEntry {
  /** `<user id>/<position>`, which sorts in sending order. */
  key: string;
  clientId: string;
  name: QueuedName;
  input: Record<string, unknown>;
  /** By the device's clock, in milliseconds. */
  createdAt: number;
  summary?: Text | string;
  /** The id of the record that it makes. While it stands refused, later entries that mention the id are held. */
  creates?: string;
  /** The screen that wrote it, which Edit opens again. */
  origin?: { name: string; params?: object };
  /** Of an upload, whose bytes are stored under a key of their own. */
  contentType?: string;
  refusal?: Failure;
}

export const mentions = (entry: OutboxEntry, id: string | undefined): boolean =>
  id !== undefined && JSON.stringify(entry.input).includes(id);

/** The entries that wait, directly or through one another, for a record whose own entry was refused. */
export function heldAmong(entries: readonly OutboxEntry[]): Set<OutboxEntry> {
  const stuck: OutboxEntry[] = [];
  for (const entry of entries)
    if (entry.refusal || stuck.some(({ creates }) => mentions(entry, creates))) stuck.push(entry);
  return new Set(stuck.filter((entry) => !entry.refusal));
}

export const takesOwnId = (name: QueuedName): boolean => schemaAt(operationOf(name).input, ['id']) !== undefined;

export const takesTime = (name: QueuedName): boolean => schemaAt(operationOf(name).input, ['at']) === happenedAt;
