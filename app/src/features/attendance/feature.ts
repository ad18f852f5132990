import type { Feature } from '../../kit/routes';

export const attendanceFeature: Feature = { screens: [] };
