create table warehouses (
  company_id uuid not null default current_company() references companies,
  id uuid not null,
  name text collate "vi-x-icu" not null,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, id)
);
create trigger mark_changed before update on warehouses for each row execute function mark_changed();

create table locations (
  company_id uuid not null default current_company(),
  id uuid not null,
  seq bigint generated always as identity,
  warehouse_id uuid not null,
  code text not null,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, id),
  constraint locations_code unique (company_id, warehouse_id, code),
  foreign key (company_id, warehouse_id) references warehouses
);
-- Servers remember each location's warehouse.
create trigger stays before delete on locations execute function refuse_change();
create trigger stays_put before update on locations
for each row when (old.warehouse_id <> new.warehouse_id) execute function refuse_change();
create trigger mark_changed before update on locations for each row execute function mark_changed();

create table items (
  company_id uuid not null default current_company() references companies,
  id uuid not null,
  sku text not null,
  name text collate "vi-x-icu" not null,
  unit text not null,
  barcode text,
  packs jsonb not null default '[]',
  min_stock numeric(19, 6) not null check (min_stock >= 0),
  tracking text not null check (tracking in ('none', 'lot', 'serial')),
  price bigint not null check (price >= 0),
  cost numeric(22, 6) check (cost >= 0),
  vat_rate numeric(9, 6) check (vat_rate between 0 and 100),
  archived boolean not null,
  search_text text not null,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, id),
  constraint items_sku unique (company_id, sku)
);
create index items_by_name on items (company_id, name, id) include (archived, search_text);
create index items_archived on items (company_id, name, id) where archived;
create index items_by_price on items (company_id, price, id);
create index items_search on items using gin (trigrams_of(search_text)) with (fastupdate = off);
create index items_changed on items (company_id, changed);
create trigger mark_changed before update on items for each row execute function mark_changed();

-- Every barcode in the form in which it is compared, which makes them unique across items and their packs.
create table item_codes (
  company_id uuid not null default current_company(),
  code text not null,
  item_id uuid not null,
  primary key (company_id, code),
  foreign key (company_id, item_id) references items
);
create index item_codes_by_item on item_codes (company_id, item_id);

-- The row that is locked to move an item. It is apart from items so that a move rewrites no search index.
create table item_stock (
  company_id uuid not null default current_company(),
  item_id uuid not null,
  on_hand numeric(19, 6) not null default 0 check (on_hand between 0 and 1e12),
  value bigint not null default 0 check (value between 0 and 1e15),
  reserved numeric(19, 6) not null default 0 check (reserved between 0 and 1e12),
  low boolean not null,
  -- All that has ever come in, transfers aside, and the days of the first and last moves.
  total_in numeric(26, 6) not null default 0,
  total_in_value numeric(26) not null default 0,
  first_moved date,
  last_moved date,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, item_id),
  foreign key (company_id, item_id) references items,
  check (on_hand > 0 or value = 0)
);
create index item_stock_low on item_stock (company_id) where low;
create index item_stock_by_on_hand on item_stock (company_id, on_hand, item_id);
create index item_stock_changed on item_stock (company_id, changed, item_id);
create trigger mark_changed before update on item_stock for each row execute function mark_changed();

create table stock_lots (
  company_id uuid not null default current_company(),
  id uuid not null,
  item_id uuid not null,
  location_id uuid not null,
  lot_no text,
  serial_no text,
  expiry date,
  qty numeric(19, 6) not null check (qty >= 0),
  counted_at timestamptz,
  -- Indexes name this and not qty, so that most moves rewrite none of them.
  in_stock boolean not null generated always as (qty > 0) stored,
  serial_in_stock text generated always as (case when qty > 0 then serial_no end) stored,
  primary key (company_id, id),
  constraint stock_lots_name unique nulls not distinct (company_id, item_id, lot_no, serial_no, location_id),
  foreign key (company_id, item_id) references items,
  foreign key (company_id, location_id) references locations,
  check (serial_no is null or qty in (0, 1)),
  -- Deferred, because a transfer empties one row and fills another in the same statement.
  constraint stock_lots_serial exclude (company_id with =, item_id with =, serial_in_stock with =)
    where (serial_in_stock is not null) deferrable initially deferred
) with (fillfactor = 80);
create index stock_lots_held on stock_lots (company_id, item_id, expiry) where in_stock;
create index stock_lots_by_location on stock_lots (company_id, location_id, item_id, id) where in_stock;
create index stock_lots_by_expiry on stock_lots (company_id, expiry, id) where in_stock and expiry is not null;
create index stock_lots_by_lot_no on stock_lots (company_id, lot_no) where lot_no is not null;
create index stock_lots_by_serial_no on stock_lots (company_id, serial_no) where serial_no is not null;

create table stock_vouchers (
  company_id uuid not null default current_company(),
  id uuid not null,
  -- The order of posting. An id that a device chose says nothing of that.
  seq bigint generated always as identity,
  number text not null,
  -- What people type to find it: 42 for PN-00042.
  short_number text generated always as (ltrim(split_part(number, '-', 2), '0')) stored,
  type text not null check (type in ('receipt', 'issue', 'count_adjust', 'transfer')),
  purpose text not null,
  party_id uuid,
  -- Who brought or took the goods.
  person text,
  -- The order that the goods moved for, the receipt that they go back from, or the bill that revalued them.
  source_type text,
  source_id uuid,
  reverses_id uuid,
  note text,
  user_id uuid not null,
  at timestamptz not null,
  date date not null,
  primary key (company_id, id),
  foreign key (company_id, party_id) references parties,
  foreign key (company_id, reverses_id) references stock_vouchers
);
create index stock_vouchers_by_date on stock_vouchers (company_id, date, seq);
create index stock_vouchers_by_type on stock_vouchers (company_id, type, date, seq);
create index stock_vouchers_by_number on stock_vouchers (company_id, short_number);
create index stock_vouchers_by_party on stock_vouchers (company_id, party_id, date, seq) where party_id is not null;
create index stock_vouchers_by_source on stock_vouchers (company_id, source_id) where source_id is not null;
create unique index stock_vouchers_reversed_once on stock_vouchers (company_id, reverses_id) where reverses_id is not null;
create trigger append_only before update or delete on stock_vouchers execute function refuse_change();

create table stock_moves (
  company_id uuid not null default current_company(),
  id uuid not null,
  -- The order of posting, in which an item's moves are valued. `at` is when they happened.
  seq bigint generated always as identity,
  voucher_id uuid not null,
  type text not null check (type in ('receipt', 'issue', 'count_adjust', 'transfer')),
  item_id uuid not null,
  -- Null, with a quantity of 0, on a move that only corrects value.
  lot_id uuid,
  qty numeric(19, 6) not null,
  value bigint not null,
  on_hand_after numeric(19, 6) not null,
  value_after bigint not null,
  -- Running totals, so that any period's figures are the difference between two moves.
  total_in numeric(26, 6) not null,
  total_in_value numeric(26) not null,
  -- The move that this one reverses, returns or revalues, and what it adds to that move's value.
  origin_id uuid,
  origin_value bigint,
  counted_qty numeric(19, 6),
  override_reason text,
  user_id uuid not null,
  client_id text,
  at timestamptz not null,
  date date not null,
  primary key (company_id, id),
  foreign key (company_id, voucher_id) references stock_vouchers deferrable initially deferred,
  foreign key (company_id, lot_id) references stock_lots deferrable initially deferred,
  check (lot_id is not null or qty = 0),
  check ((origin_id is null) = (origin_value is null))
);
create index stock_moves_by_item on stock_moves (company_id, item_id, date, seq);
create index stock_moves_by_origin on stock_moves (company_id, origin_id) where origin_id is not null;
create index stock_moves_by_lot on stock_moves (company_id, lot_id, at);
create index stock_moves_by_voucher on stock_moves (company_id, voucher_id, seq);
create trigger append_only before update or delete on stock_moves execute function refuse_change();

-- Receipts whose cost a bill has confirmed. They can be returned, but no longer reversed.
create table settled_receipts (
  company_id uuid not null default current_company(),
  move_id uuid not null,
  source_id uuid not null,
  primary key (company_id, move_id),
  foreign key (company_id, move_id) references stock_moves
);

-- The days on which the expiry alert has gone out.
create table expiry_alerts (
  company_id uuid not null default current_company() references companies,
  date date not null,
  primary key (company_id, date)
);
