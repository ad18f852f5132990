import type { Access } from '@erp/domain/core/access';
import type { Field } from '@erp/domain/core/fields';
import type { RecordType } from '@erp/domain/core/records';
import type { Text } from '@erp/domain/core/text';
import { createContext, use } from 'react';
import type { Glyph } from '../ui/icon';
import { Code, type Load } from './code';

/** Text only, since parameters travel in the address. */
export type Params = Record<string, string | undefined>;

export interface Link {
  name: string;
  path: string;
  params?: Params;
}

export interface Route<P> {
  (...params: object extends P ? [P?] : [P]): Link;
  link: Link;
}

/** Call the result to get a link. Parameters that the path does not name go in the query string. */
export function route<P extends Params = Record<never, never>>(name: string, path: string): Route<P> {
  return Object.assign((params?: P) => ({ name, path, params }), { link: { name, path } });
}

/** The props of a route's screen. */
export type PropsOf<R> = R extends Route<infer P> ? P : never;

export function hrefOf({ path, params = {} }: Link): string {
  const inQuery = Object.entries(params).flatMap(([key, value]) =>
    value === undefined || path.includes(`:${key}`) ? [] : `${key}=${encodeURIComponent(value)}`,
  );
  return `/${path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params[key] ?? ''))}${inQuery.length ? `?${inQuery.join('&')}` : ''}`;
}

export interface ScreenEntry extends Link {
  access: Access;
  /** Fields without which the screen has nothing to show. */
  needs: readonly Field[];
  code: Code<Params>;
}

/** A screen's code loads when it is first opened. */
export const screen = <P>(
  { link }: Route<P>,
  access: Access,
  load: Load<NoInfer<P>>,
  needs: readonly Field[] = [],
): ScreenEntry => ({
  ...link,
  access,
  needs,
  code: new Code(load) as unknown as Code<Params>,
});

export const menuGroups = ['mine', 'sales', 'inventory', 'production', 'finance', 'accounting', 'hr', 'admin'] as const;
export type MenuGroup = (typeof menuGroups)[number];

/** Shown to those who may open its screen. `tabs` puts it in the tab bar. */
export interface MenuEntry {
  group: MenuGroup | 'tabs';
  label: Text;
  icon: Glyph;
  to: Link;
  /** Narrows who is shown it, where more people may open the screen than need it in their menu. */
  access?: Access;
  /** A hook for the number on its badge. */
  useCount?: () => number | undefined;
}

/** The places where a feature adds something to a screen that is not its own. */
export type SlotName =
  | 'homeTop'
  | 'homeActions'
  | 'homeFigures'
  | 'homeSections'
  | 'profile'
  // Unseen, and mounted for as long as someone is signed in.
  | 'background'
  // Under the details of a record, whose `id` the component is given.
  | 'approval'
  | 'request'
  | 'customer'
  | 'supplier'
  | 'item'
  | 'user';

export interface SlotEntry {
  slot: SlotName;
  /** Lower comes first. */
  order: number;
  access: Access;
  code: Code<{ id: string }>;
}

export const inSlot = (slot: SlotName, order: number, access: Access, load: Load<{ id: string }>): SlotEntry => ({
  slot,
  order,
  access,
  code: new Code(load),
});

/** All that a module adds to the app, exported by its `feature.ts`. */
export interface Feature {
  screens: ScreenEntry[];
  menu?: MenuEntry[];
  slots?: SlotEntry[];
  /** Where its records open, for notifications and for links from other features. */
  records?: Partial<Record<RecordType, (params: { id: string }) => Link>>;
}

export const FeaturesContext = createContext<Required<Feature> | undefined>(undefined);

export const useFeatures = () => use(FeaturesContext) as Required<Feature>;
