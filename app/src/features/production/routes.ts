import { route } from '../../kit/routes';

type AnyPeriod = { from?: string; to?: string };
type OrderView = 'open' | 'overLoss' | 'done' | 'all';

export const productionRoutes = {
  board: route<{ view?: 'wall' }>('LineBoard', 'lines'),
  line: route<{ id: string }>('Line', 'lines/:id'),
  lineHistory: route<{ id: string }>('LineHistory', 'lines/:id/history'),
  downtime: route<AnyPeriod>('Downtime', 'downtime'),
  boms: route<{ view?: 'all' | 'archived' }>('Boms', 'boms'),
  newBom: route('NewBom', 'boms/new'),
  bom: route<{ id: string }>('Bom', 'boms/:id'),
  editBom: route<{ id: string }>('EditBom', 'boms/:id/edit'),
  orders: route<{ view?: OrderView; lineId?: string; productItemId?: string }>('ProductionOrders', 'production'),
  newOrder: route<{ bomId?: string; lineId?: string }>('NewProductionOrder', 'production/new'),
  order: route<{ id: string }>('ProductionOrder', 'production/:id'),
  editOrder: route<{ id: string }>('EditProductionOrder', 'production/:id/edit'),
  record: route<{ id: string }>('RecordOutput', 'production/:id/record'),
  issueMaterials: route<{ id: string }>('IssueMaterials', 'production/:id/materials'),
  returnMaterials: route<{ id: string }>('ReturnMaterials', 'production/:id/leftovers'),
  scrap: route<AnyPeriod>('ScrapReport', 'scrap'),
  trace: route<{ itemId?: string; lotNo?: string; serialNo?: string }>('Trace', 'trace'),
};

/** Nothing, for stock that has neither a lot nor a serial number. */
export const traceLink = ({
  itemId,
  lotNo,
  serialNo,
}: {
  itemId: string;
  lotNo?: string | null;
  serialNo?: string | null;
}) =>
  serialNo
    ? productionRoutes.trace({ itemId, serialNo })
    : lotNo
      ? productionRoutes.trace({ itemId, lotNo })
      : undefined;
