create table invoices (
  company_id uuid not null default current_company(),
  id uuid not null,
  kind text not null check (kind in ('receivable', 'payable')),
  party_id uuid not null,
  number text not null,
  date date not null,
  due_date date not null,
  amount bigint not null check (amount between 0 and 1e15),
  vat bigint not null check (vat between 0 and amount),
  paid_amount bigint not null default 0 check (paid_amount between 0 and amount),
  status text not null check (status in ('draft', 'pending', 'approved', 'partial', 'paid')),
  -- The order whose delivery made it.
  order_id uuid,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, party_id) references parties
);

-- An approved spend or expense request, under the request's own id.
create table staff_debts (
  company_id uuid not null default current_company(),
  id uuid not null,
  type text not null check (type in ('spend', 'expense')),
  number text not null,
  user_id uuid not null,
  category text not null,
  date date not null,
  amount bigint not null check (amount between 0 and 1e15),
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
