import * as z from 'zod';
import { keysOf } from '../core/collections';
import { defineFields, writes } from '../core/fields';
import { id, name } from '../core/schemas';
import { msg } from '../core/text';

const EARTH_RADIUS_M = 6_371_008.8;

export const siteLabel = msg('Nơi làm việc', 'Work site');

export const siteFields = defineFields('WorkSite', siteLabel, {
  name: msg('Tên', 'Name'),
  lat: msg('Vĩ độ', 'Latitude'),
  lng: msg('Kinh độ', 'Longitude'),
  radiusM: msg('Bán kính', 'Radius'),
  method: msg('Cách chấm công', 'Method'),
});

export const methodLabels = { gps: msg('Vị trí GPS', 'GPS'), face: msg('Khuôn mặt', 'Face') };
export type Method = keyof typeof methodLabels;

export const siteMethodLabels = { ...methodLabels, either: msg('GPS hoặc khuôn mặt', 'GPS or face') };

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const siteDraft = z.object({
  name: writes(name, siteFields.name),
  lat: writes(latitude, siteFields.lat),
  lng: writes(longitude, siteFields.lng),
  radiusM: writes(z.int().min(1).max(2_000_000), siteFields.radiusM),
  method: writes(z.enum(keysOf(siteMethodLabels)), siteFields.method),
  archived: z.boolean().optional(),
});

export const site = siteDraft.extend({ id, archived: z.boolean() });
export type Site = z.infer<typeof site>;

export interface Point {
  lat: number;
  lng: number;
}

/** Along the great circle. */
export function metresBetween(a: Point, b: Point): number {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const chord =
    haversine(b.lat - a.lat) + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
}
