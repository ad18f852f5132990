import { route } from '../../kit/routes';

export const inventoryRoutes = {
  items: route<{ view?: 'all' | 'low' | 'archived' }>('Items', 'items'),
  newItem: route<{ barcode?: string }>('NewItem', 'items/new'),
  item: route<{ id: string }>('Item', 'items/:id'),
  editItem: route<{ id: string }>('EditItem', 'items/:id/edit'),
  move: route<{ itemId: string; type: 'receipt' | 'issue' }>('Move', 'items/:itemId/move/:type'),
  scan: route('Scan', 'scan'),
};
