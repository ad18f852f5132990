import type { productionContract } from '@erp/domain/production/contract';
import type { ServerModule } from '../../kernel/handlers';
import { saveLine, setLineStatus } from './change-lines';
import { cancelOrder, finishOrder } from './close-order';
import { issueMaterials, suggestMaterials } from './issue-materials';
import { startOrder } from './open-order';
import { overdueAlert } from './overdue-alert';
import { getBom, listBoms } from './read-boms';
import { countStopped, getLine, lineHistory, listLines } from './read-lines';
import { getOrder, listEntries, listOrders } from './read-orders';
import { recordOutput, undoEntry } from './record-output';
import { downtime, scrapReport } from './reports';
import { returnMaterials } from './return-materials';
import { saveBom } from './save-boms';
import { saveOrder } from './save-order';
import { traceLot } from './trace-lot';

export const production: ServerModule<typeof productionContract> = {
  handlers: {
    'productionLines/list': listLines,
    'productionLines/get': getLine,
    'productionLines/stoppedCount': countStopped,
    'productionLines/history': lineHistory,
    'productionLines/downtime': downtime,
    'productionLines/save': saveLine,
    'productionLines/setStatus': setLineStatus,
    'boms/list': listBoms,
    'boms/get': getBom,
    'boms/save': saveBom,
    'productionOrders/list': listOrders,
    'productionOrders/get': getOrder,
    'productionOrders/entries': listEntries,
    'productionOrders/suggestMaterials': suggestMaterials,
    'productionOrders/save': saveOrder,
    'productionOrders/start': startOrder,
    'productionOrders/issueMaterials': issueMaterials,
    'productionOrders/returnMaterials': returnMaterials,
    'productionOrders/record': recordOutput,
    'productionOrders/undoEntry': undoEntry,
    'productionOrders/finish': finishOrder,
    'productionOrders/cancel': cancelOrder,
    'production/scrap': scrapReport,
    'lots/trace': traceLot,
  },
  jobs: [overdueAlert],
};
