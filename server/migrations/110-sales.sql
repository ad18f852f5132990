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
