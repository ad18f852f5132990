import { msg } from '@erp/domain/core/text';
import type { RequestType } from '@erp/domain/requests/fields';
import { route } from '../../kit/routes';

export const myRequests = msg('Yêu cầu của tôi', 'My requests');
export const newRequest = msg('Tạo yêu cầu', 'New request');

export const requestRoutes = {
  list: route('Requests', 'requests'),
  choose: route('ChooseRequest', 'requests/new'),
  create: route<{ type: RequestType; copyOf?: string }>('NewRequest', 'requests/new/:type'),
  detail: route<{ id: string }>('Request', 'requests/:id'),
  calendar: route('WorkCalendar', 'work-calendar'),
};
