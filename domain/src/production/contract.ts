import * as z from 'zod';
import { manages, worksIn } from '../core/access';
import { command, query } from '../core/operation';
import {
  byId,
  code,
  happenedAt,
  id,
  listInput,
  nothing,
  pageOf,
  period,
  positiveQuantity,
  saveOf,
} from '../core/schemas';
import { msg } from '../core/text';
import { failsWith } from '../core/validation';
import { readsStock } from '../inventory/contract';
import { issueLine } from '../inventory/stock';
import { linesOf } from '../inventory/vouchers';
import { bom, bomDraft, bomLabel, bomRow } from './boms';
import { lineDraft, lineLabel, productionLine, statusChange, statusSpell } from './lines';
import {
  entryInput,
  orderDraft,
  orderStatus,
  productionEntry,
  productionOrder,
  productionOrderLabel,
  productionOrderRow,
} from './orders';
import { downtimeRow, scrapReport, trace } from './reports';

export const makesGoods = worksIn('production');
const runsProduction = manages('production');
const reading = { access: makesGoods, sameForEveryone: true } as const;
const onOrder = { access: makesGoods, output: productionOrder };
const flag = z.boolean().optional();

const needsLot = msg('Hãy nhập số lô hoặc số sê-ri', 'Give a lot or serial number');

export const productionContract = {
  'productionLines/list': query({
    ...reading,
    title: msg('Bảng dây chuyền', 'Line board'),
    input: listInput.extend({ archived: flag }),
    output: pageOf(productionLine),
  }),
  'productionLines/get': query({ ...reading, title: lineLabel, input: byId, output: productionLine }),
  'productionLines/stoppedCount': query({
    ...reading,
    title: msg('Dây chuyền dừng', 'Lines stopped'),
    input: nothing,
    output: z.object({ stopped: z.int(), total: z.int() }),
  }),
  'productionLines/history': query({
    ...reading,
    title: msg('Lịch sử trạng thái', 'Status history'),
    input: listInput.extend({ lineId: id }),
    output: pageOf(statusSpell),
  }),
  'productionLines/downtime': query({
    ...reading,
    title: msg('Thời gian dừng máy', 'Downtime'),
    input: period,
    output: z.object({ rows: z.array(downtimeRow) }),
  }),
  'productionLines/save': command({
    title: msg('Lưu dây chuyền', 'Save a line'),
    access: runsProduction,
    input: saveOf(lineDraft),
    output: productionLine,
  }),
  'productionLines/setStatus': command({
    title: msg('Đổi trạng thái dây chuyền', 'Change a line’s status'),
    access: makesGoods,
    input: statusChange,
    output: productionLine,
    queued: true,
  }),

  'boms/list': query({
    ...reading,
    title: msg('Định mức vật tư', 'Bills of materials'),
    input: listInput.extend({ productItemId: id.optional(), archived: flag }),
    output: pageOf(bomRow),
  }),
  'boms/get': query({ ...reading, title: bomLabel, input: byId, output: bom }),
  'boms/save': command({
    title: msg('Lưu định mức', 'Save a bill of materials'),
    access: runsProduction,
    input: saveOf(bomDraft),
    output: bom,
  }),

  'productionOrders/list': query({
    ...reading,
    title: msg('Lệnh sản xuất', 'Production orders'),
    input: listInput.extend({
      status: orderStatus.optional(),
      isOpen: flag,
      overLoss: flag,
      lineId: id.optional(),
      productItemId: id.optional(),
    }),
    output: pageOf(productionOrderRow),
  }),
  'productionOrders/get': query({ ...reading, title: productionOrderLabel, input: byId, output: productionOrder }),
  'productionOrders/entries': query({
    ...reading,
    title: msg('Các lần ghi sản lượng', 'Output entries'),
    input: listInput.extend({ orderId: id }),
    output: pageOf(productionEntry),
  }),
  'productionOrders/suggestMaterials': query({
    ...reading,
    title: msg('Gợi ý lô vật tư', 'Suggested lots of materials'),
    input: byId,
    output: z.object({ lines: z.array(issueLine) }),
  }),
  'productionOrders/save': command({
    ...onOrder,
    title: msg('Lưu lệnh sản xuất', 'Save a production order'),
    input: saveOf(orderDraft),
  }),
  'productionOrders/start': command({
    ...onOrder,
    title: msg('Bắt đầu sản xuất', 'Start a production order'),
    input: byId,
  }),
  'productionOrders/issueMaterials': command({
    ...onOrder,
    title: msg('Xuất vật tư', 'Issue materials'),
    /** Without `lines`, all that is still needed, first expiry first. */
    input: byId.extend({ lines: linesOf(issueLine).optional(), at: happenedAt, useReserved: flag }),
    queued: true,
  }),
  'productionOrders/returnMaterials': command({
    ...onOrder,
    title: msg('Trả vật tư thừa', 'Return leftovers'),
    input: byId.extend({ lines: linesOf(z.object({ lotId: id, qty: positiveQuantity })), at: happenedAt }),
    queued: true,
  }),
  'productionOrders/record': command({
    ...onOrder,
    title: msg('Ghi sản lượng', 'Record output'),
    input: entryInput,
    queued: true,
  }),
  'productionOrders/undoEntry': command({
    ...onOrder,
    title: msg('Hủy một lần ghi sản lượng', 'Undo an output entry'),
    input: byId.extend({ entryId: id, despiteCount: z.boolean().optional() }),
  }),
  'productionOrders/finish': command({
    ...onOrder,
    title: msg('Hoàn thành lệnh sản xuất', 'Finish a production order'),
    access: runsProduction,
    input: byId.extend({ acceptMaterials: flag }),
  }),
  'productionOrders/cancel': command({
    ...onOrder,
    title: msg('Hủy lệnh sản xuất', 'Cancel a production order'),
    access: runsProduction,
    input: byId.extend({ acceptMaterials: flag }),
  }),

  'production/scrap': query({
    ...reading,
    title: msg('Báo cáo phế phẩm', 'Scrap report'),
    input: period,
    output: scrapReport,
  }),
  'lots/trace': query({
    title: msg('Truy xuất lô', 'Trace a lot'),
    access: readsStock,
    input: z
      .object({ itemId: id, lotNo: code.optional(), serialNo: code.optional() })
      .refine(({ lotNo, serialNo }) => lotNo ?? serialNo, failsWith(needsLot, 'lotNo')),
    output: trace,
    sameForEveryone: true,
  }),
};
