import type { Item } from '@erp/domain/inventory/items';
import type { Customer } from '@erp/domain/parties/entities';
import type { Person } from '../people';
import type { Random } from '../random';
import type { StandInServer } from '../stand-in-server';
import type { cast } from './cast';

export interface Demo {
  server: StandInServer;
  staff: Record<keyof typeof cast, Person>;
  random: Random;
  /** The day being played, and how many days that is before the real one. */
  date: string;
  daysAgo: number;
  /** Moves the clock to this `HH:mm` of the day being played, but never past the real time. */
  at(time: string): void;
  /** By SKU. */
  items: Map<string, Item>;
  customers: Customer[];
  /** By code. */
  suppliers: Map<string, { id: string }>;
}

/** One module's share of the demo company. Everything goes through the API, as its people would do it. */
export interface DemoPart {
  setUp?(demo: Demo): Promise<void>;
  /** Each Monday to Saturday of the six months, and the last day whatever it is. */
  workDay?(demo: Demo): Promise<void>;
}
