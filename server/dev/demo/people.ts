import { addSites, punchInAndOut } from './attendance';
import type { DemoPart } from './demo';
import { makeRequests } from './requests';

export const peopleDemo: DemoPart = {
  async setUp(demo) {
    await demo.staff.administrator.call('calendar/save', { workDays: [1, 2, 3, 4, 5, 6], morningOnlyDays: [6] });
    await addSites(demo);
  },

  async workDay(demo) {
    await punchInAndOut(demo);
    await makeRequests(demo);
  },
};
