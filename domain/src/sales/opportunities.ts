import * as z from 'zod';
import { keysOf } from '../core/collections';
import { reveals, writes } from '../core/fields';
import { id, instant, money, name, note } from '../core/schemas';
import { msg } from '../core/text';
import { opportunityFields as fields } from './fields';

export const stageLabels = {
  lead: msg('Tiềm năng', 'Lead'),
  qualified: msg('Có nhu cầu', 'Qualified'),
  proposal: msg('Báo giá', 'Proposal'),
  negotiation: msg('Đàm phán', 'Negotiation'),
  won: msg('Đã chốt', 'Won'),
  lost: msg('Thất bại', 'Lost'),
};
export type Stage = keyof typeof stageLabels;
export const stages = keysOf(stageLabels);
export const stage = z.enum(stages);

export const opportunity = z.object({
  id,
  customerId: id,
  customerName: name,
  title: name,
  value: reveals(money, fields.value),
  stage,
  ownerId: id,
  ownerName: name,
  note: reveals(z.string().nullable(), fields.note),
  /** When it entered its stage. */
  movedAt: instant,
});
export type Opportunity = z.infer<typeof opportunity>;

export const opportunityDraft = z.object({
  customerId: id,
  title: writes(name, fields.title),
  value: writes(money, fields.value).optional(),
  stage: writes(stage, fields.stage).optional(),
  /** The caller, unless a sales manager names another. */
  ownerId: id.optional(),
  note: writes(note, fields.note).nullish(),
});

/** `cards` are the newest. `count` and `value` are of them all. */
export const boardColumn = z.object({
  stage,
  count: z.int(),
  value: reveals(z.int(), fields.value),
  cards: z.array(opportunity),
});
