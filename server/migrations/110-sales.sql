create table discount_policies (
  company_id uuid not null default current_company() references companies,
  id uuid not null,
  name text collate "vi-x-icu" not null,
  percent numeric(9, 6) not null check (percent between 0 and 100),
  min_order_amount bigint not null check (min_order_amount >= 0),
  valid_from date not null,
  valid_to date not null check (valid_to >= valid_from),
  archived boolean not null default false,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, id)
);
create trigger mark_changed before update on discount_policies for each row execute function mark_changed();

create table orders (
  company_id uuid not null default current_company(),
  id uuid not null,
  seq bigint generated always as identity,
  number text not null,
  digits text not null generated always as (digits_of(number)) stored,
  customer_id uuid not null,
  owner_id uuid not null,
  policy_id uuid,
  status text not null check (status in ('draft', 'submitted', 'confirmed', 'cancelled')),
  delivered boolean not null default false,
  subtotal bigint not null check (subtotal <= 1e15),
  discount bigint not null check (discount between 0 and subtotal),
  total bigint not null check (total = subtotal - discount),
  vat bigint not null check (vat >= 0),
  grand_total bigint not null check (grand_total = total + vat and grand_total <= 1e15),
  quoted_total bigint,
  note text,
  cancel_reason text,
  client_id text,
  date date not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references parties,
  foreign key (company_id, owner_id) references users,
  foreign key (company_id, policy_id) references discount_policies
);
create index orders_newest on orders (company_id, seq);
create index orders_by_customer on orders (company_id, customer_id, seq);
create index orders_in_history on orders (company_id, customer_id, date, id);
create index orders_by_owner on orders (company_id, owner_id, seq);
create index orders_by_digits on orders (company_id, digits);
create index orders_open on orders (company_id, status, seq) where not delivered;

create table order_lines (
  company_id uuid not null default current_company(),
  order_id uuid not null,
  line_no int not null,
  item_id uuid not null,
  qty numeric(19, 6) not null check (qty > 0),
  unit_price bigint not null check (unit_price >= 0),
  amount bigint not null,
  discount bigint not null check (discount between 0 and amount),
  vat_rate numeric(9, 6),
  vat bigint not null,
  -- Running sums, so that each delivery and return takes its share of what is left.
  delivered_qty numeric(19, 6) not null default 0 check (delivered_qty between 0 and qty),
  delivered_net bigint not null default 0 check (delivered_net between 0 and amount - discount),
  delivered_vat bigint not null default 0 check (delivered_vat between 0 and vat),
  delivered_cost bigint not null default 0,
  returned_qty numeric(19, 6) not null default 0 check (returned_qty between 0 and delivered_qty),
  returned_net bigint not null default 0 check (returned_net between 0 and delivered_net),
  returned_vat bigint not null default 0 check (returned_vat between 0 and delivered_vat),
  returned_cost bigint not null default 0 check (returned_cost between 0 and delivered_cost),
  primary key (company_id, order_id, line_no),
  foreign key (company_id, order_id) references orders deferrable initially deferred,
  foreign key (company_id, item_id) references items
);

-- A delivery or a return, under its stock voucher's id. A return's figures are negative, so that reports only add.
create table shipments (
  company_id uuid not null default current_company(),
  id uuid not null,
  type text not null check (type in ('delivery', 'return')),
  number text not null,
  date date not null,
  order_id uuid not null,
  customer_id uuid not null,
  owner_id uuid not null,
  net bigint not null,
  cost bigint not null,
  primary key (company_id, id),
  foreign key (company_id, id) references stock_vouchers,
  foreign key (company_id, order_id) references orders
);
create index shipments_by_date on shipments (company_id, date, id) include (customer_id, owner_id, net, cost);
create index shipments_by_order on shipments (company_id, order_id, id);
create index shipments_by_owner on shipments (company_id, owner_id, date, id);
create index shipments_by_customer on shipments (company_id, customer_id, date, id);
create trigger append_only before update or delete on shipments execute function refuse_change();

create table shipment_items (
  company_id uuid not null default current_company(),
  shipment_id uuid not null,
  item_id uuid not null,
  date date not null,
  qty numeric(19, 6) not null,
  net bigint not null,
  cost bigint not null,
  primary key (company_id, item_id, date, shipment_id),
  foreign key (company_id, shipment_id) references shipments deferrable initially deferred
);
create index shipment_items_by_date on shipment_items (company_id, date) include (item_id, qty, net, cost);
create trigger append_only before update or delete on shipment_items execute function refuse_change();

create table opportunities (
  company_id uuid not null default current_company(),
  id uuid not null,
  customer_id uuid not null,
  owner_id uuid not null,
  title text not null,
  value bigint not null check (value between 0 and 1e15),
  stage text not null check (stage in ('lead', 'qualified', 'proposal', 'negotiation', 'won', 'lost')),
  note text,
  moved_at timestamptz not null,
  search_text text not null,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references parties,
  foreign key (company_id, owner_id) references users
);
create index opportunities_latest on opportunities (company_id, moved_at, id);
create index opportunities_by_stage on opportunities (company_id, stage, moved_at, id);
create index opportunities_by_owner on opportunities (company_id, owner_id, stage, moved_at, id);
create index opportunities_search on opportunities using gin (trigrams_of(search_text)) with (fastupdate = off);
create index opportunities_by_customer on opportunities (company_id, customer_id);

create table appointments (
  company_id uuid not null default current_company(),
  id uuid not null,
  customer_id uuid not null,
  owner_id uuid not null,
  title text not null,
  starts_at timestamptz not null,
  remind_minutes int not null check (remind_minutes > 0),
  status text not null check (status in ('planned', 'done', 'cancelled')),
  outcome text,
  search_text text not null,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references parties,
  foreign key (company_id, owner_id) references users
);
create index appointments_by_time on appointments (company_id, starts_at, id);
create index appointments_by_owner on appointments (company_id, owner_id, starts_at, id);
create index appointments_search on appointments using gin (trigrams_of(search_text)) with (fastupdate = off);
create index appointments_by_customer on appointments (company_id, customer_id, starts_at, id);
