create table production_lines (
  company_id uuid not null default current_company() references companies,
  id uuid not null,
  name text collate "vi-x-icu" not null,
  workshop text collate "vi-x-icu" not null,
  status text not null check (status in ('running', 'idle', 'stopped', 'maintenance')),
  status_reason text,
  updated_at timestamptz not null,
  archived boolean not null,
  primary key (company_id, id)
);

-- Each spell that a line has spent in a status. The present one has no end.
create table line_spells (
  company_id uuid not null default current_company(),
  id uuid not null,
  line_id uuid not null,
  status text not null,
  reason text,
  started_at timestamptz not null,
  ended_at timestamptz check (ended_at >= started_at),
  user_id uuid not null,
  primary key (company_id, id),
  foreign key (company_id, line_id) references production_lines
);
create unique index line_spells_present on line_spells (company_id, line_id) where ended_at is null;
create index line_spells_by_line on line_spells (company_id, line_id, started_at, id);
create index line_spells_by_end on line_spells (company_id, ended_at);

create table boms (
  company_id uuid not null default current_company(),
  id uuid not null,
  product_item_id uuid not null,
  name text,
  shelf_life_days int check (shelf_life_days > 0),
  archived boolean not null,
  -- The product's, so that the list is sorted and searched without looking every product up.
  item_name text collate "vi-x-icu" not null,
  search_text text not null,
  primary key (company_id, id),
  foreign key (company_id, product_item_id) references items
);
create index boms_by_product on boms (company_id, product_item_id);
create index boms_by_name on boms (company_id, item_name, id) include (archived, search_text);

create function copy_words_from_product() returns trigger language plpgsql as $$
begin
  -- The lock makes a rename wait, and then find this row.
  select name, search_text into new.item_name, new.search_text
  from items where company_id = new.company_id and id = new.product_item_id for share;
  return new;
end $$;
create trigger copy_words before insert on boms for each row execute function copy_words_from_product();

create function copy_words_to_boms() returns trigger language plpgsql as $$
begin
  update boms set item_name = new.name, search_text = new.search_text
  where company_id = new.company_id and product_item_id = new.id;
  return null;
end $$;
create trigger copy_words after update on items for each row
when (old.name <> new.name or old.search_text <> new.search_text) execute function copy_words_to_boms();

create table bom_lines (
  company_id uuid not null default current_company(),
  bom_id uuid not null,
  item_id uuid not null,
  line_no int not null,
  qty_per_unit numeric(19, 6) not null check (qty_per_unit > 0),
  loss_pct numeric(9, 6) not null check (loss_pct between 0 and 100),
  primary key (company_id, bom_id, item_id),
  foreign key (company_id, bom_id) references boms,
  foreign key (company_id, item_id) references items
);

create table production_orders (
  company_id uuid not null default current_company(),
  id uuid not null,
  seq bigint generated always as identity,
  number text not null,
  line_id uuid not null,
  bom_id uuid not null,
  product_item_id uuid not null,
  status text not null check (status in ('planned', 'in_progress', 'done', 'cancelled')),
  is_open boolean not null generated always as (status in ('planned', 'in_progress')) stored,
  -- The BOM's lines as they were when the order started.
  components jsonb,
  planned_qty numeric(19, 6) not null check (planned_qty > 0),
  good_qty numeric(19, 6) not null default 0 check (good_qty between 0 and 1e12),
  scrap_qty numeric(19, 6) not null default 0 check (scrap_qty between 0 and 1e12),
  over_loss boolean not null default false,
  due_date date,
  -- The due date that it was last reported to have passed.
  overdue_since date,
  note text,
  search_text text not null,
  user_id uuid not null,
  started_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, line_id) references production_lines,
  foreign key (company_id, bom_id) references boms,
  foreign key (company_id, product_item_id) references items,
  check (components is not null or status in ('planned', 'cancelled'))
) with (fillfactor = 80);
create index production_orders_in_order on production_orders (company_id, seq);
create index production_orders_open on production_orders (company_id, line_id, started_at) where is_open;
create index production_orders_by_line on production_orders (company_id, line_id, seq);
create index production_orders_by_product on production_orders (company_id, product_item_id, seq);
create index production_orders_search on production_orders using gin (trigrams_of(search_text)) with (fastupdate = off);

-- Output and scrap as they were recorded. One that undoes another has its figures negated.
create table production_entries (
  company_id uuid not null default current_company(),
  id uuid not null,
  order_id uuid not null,
  line_id uuid not null,
  product_item_id uuid not null,
  good_qty numeric(19, 6) not null,
  scrap_qty numeric(19, 6) not null,
  scrap_value bigint not null check (abs(scrap_value) <= 1e15),
  reason text,
  lot_no text,
  voucher_id uuid,
  reverses_id uuid,
  user_id uuid not null,
  at timestamptz not null,
  date date not null,
  primary key (company_id, id),
  foreign key (company_id, order_id) references production_orders,
  foreign key (company_id, voucher_id) references stock_vouchers,
  foreign key (company_id, reverses_id) references production_entries
);
create index production_entries_by_order on production_entries (company_id, order_id, id);
create index production_entries_by_date on production_entries (company_id, date);
create unique index production_entries_undone_once on production_entries (company_id, reverses_id) where reverses_id is not null;
create trigger append_only before update or delete on production_entries execute function refuse_change();
