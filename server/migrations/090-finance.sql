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
  paid bigint not null default 0 check (paid >= 0),
  -- Replaced by suppliers' bills.
  billed bigint not null default 0 check (billed >= 0),
  -- The part of those bills that was paid out of what this person had been given.
  passed_on bigint not null default 0 check (passed_on between 0 and billed),
  closed bigint not null default 0 check (closed >= 0),
  unpaid bigint not null generated always as (amount - paid - billed + passed_on - closed) stored check (unpaid >= 0),
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
create index staff_debts_by_date on staff_debts (company_id, date, id);
create index staff_debts_unpaid on staff_debts (company_id, date, id) where unpaid > 0;

create table invoices (
  company_id uuid not null default current_company(),
  id uuid not null,
  kind text not null check (kind in ('receivable', 'payable')),
  origin text not null check (origin in ('manual', 'delivery', 'opening')),
  party_id uuid not null,
  series text,
  number text not null,
  digits text not null generated always as (digits_of(number)) stored,
  legal_number text,
  legal_digits text generated always as (digits_of(legal_number)) stored,
  date date not null,
  due_date date not null,
  amount bigint not null check (amount between 0 and 1e15),
  vat bigint not null check (vat between 0 and amount),
  paid_amount bigint not null default 0 check (paid_amount between 0 and amount),
  status text not null check (status in ('draft', 'pending', 'approved', 'partial', 'paid')),
  category text,
  note text,
  lines jsonb not null default '[]',
  -- The receipts that a bill asks to cover. What it did cover is in billed_receipts.
  receipts jsonb not null default '[]',
  -- What was billed for goods and has not met a receipt yet.
  awaited bigint not null default 0 check (awaited between 0 and amount),
  request_id uuid,
  -- How much of that request's expense this bill replaced.
  replaced bigint not null default 0,
  order_id uuid,
  voucher_id uuid,
  approval_id uuid,
  reversed boolean not null default false,
  -- The date of its entry, and of its latest settlement.
  posted_on date,
  settled_on date,
  -- A settlement dated before an earlier one's reversal would overpay the days between.
  reopened_on date,
  -- Aging at any date reads only the invoices that were open after it.
  open_until date generated always as (case status
    when 'paid' then coalesce(settled_on, posted_on) when 'approved' then 'infinity' when 'partial' then 'infinity'
  end) stored,
  user_id uuid not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, party_id) references parties,
  foreign key (company_id, request_id) references staff_debts,
  check ((posted_on is null) = (status in ('draft', 'pending')))
);
create unique index invoices_number on invoices (company_id, party_id, upper(coalesce(series, '')), upper(ltrim(number, '0')))
  where origin <> 'delivery' and not reversed;
create unique index invoices_legal_number on invoices (company_id, legal_digits, upper(legal_number)) where legal_digits is not null;
create index invoices_awaiting_goods on invoices (company_id) where awaited > 0;
create index invoices_by_date on invoices (company_id, date, id);
create index invoices_by_kind on invoices (company_id, kind, date, id);
create index invoices_unposted on invoices (company_id, date, id) where posted_on is null;
create index invoices_by_party on invoices (company_id, party_id, date, id);
create index invoices_unpaid_by_party on invoices (company_id, party_id) where open_until = 'infinity';
create index invoices_by_digits on invoices (company_id, digits);
create index invoices_by_order on invoices (company_id, order_id) where order_id is not null;
create index invoices_open on invoices (company_id, kind, open_until, posted_on);

create table payments (
  company_id uuid not null default current_company(),
  id uuid not null,
  number text not null,
  digits text not null generated always as (digits_of(number)) stored,
  kind text not null check (kind in ('receivable', 'payable', 'staff', 'transfer')),
  type text not null check (type in ('payment', 'refund', 'creditNote', 'advance')),
  -- Null when no money enters or leaves the company.
  direction text check (direction in ('in', 'out')),
  party_id uuid,
  request_id uuid,
  order_id uuid,
  voucher_id uuid,
  account text,
  to_account text check (to_account <> account),
  amount bigint not null check (amount between 1 and 1e15),
  vat bigint not null check (vat between 0 and amount),
  -- What is left of a deposit or credit note.
  unused bigint not null check (unused between 0 and amount),
  note text,
  date date not null,
  posted_on date not null,
  reversed_on date,
  reversal_reason text,
  user_id uuid not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, party_id) references parties,
  foreign key (company_id, request_id) references staff_debts,
  foreign key (company_id, account) references accounts,
  foreign key (company_id, to_account) references accounts
);
create index payments_by_date on payments (company_id, date, id);
create index payments_by_direction on payments (company_id, direction, date, id);
create index payments_by_kind on payments (company_id, kind, date, id);
create index payments_by_party on payments (company_id, party_id, date, id);
create index payments_by_digits on payments (company_id, digits);
create index payments_by_request on payments (company_id, request_id) where request_id is not null;
create index payments_by_order on payments (company_id, order_id) where order_id is not null;
create index payments_unused on payments (company_id, party_id) where unused > 0;

-- A part of a payment or credit note, used on an invoice or refunded. A negative row undoes one.
create table settlements (
  company_id uuid not null default current_company(),
  id uuid not null,
  payment_id uuid not null,
  invoice_id uuid,
  refund_id uuid,
  amount bigint not null check (amount <> 0),
  date date not null,
  primary key (company_id, id),
  foreign key (company_id, payment_id) references payments,
  foreign key (company_id, invoice_id) references invoices,
  foreign key (company_id, refund_id) references payments,
  check ((invoice_id is null) <> (refund_id is null))
);
create index settlements_by_payment on settlements (company_id, payment_id);
create index settlements_by_invoice on settlements (company_id, invoice_id, date) include (amount);
create index settlements_by_refund on settlements (company_id, refund_id) where refund_id is not null;
create trigger append_only before update or delete on settlements execute function refuse_change();

-- What bills have covered of each receipt line. Credit notes and reversals add negative rows.
create table billed_receipts (
  company_id uuid not null default current_company(),
  id uuid not null,
  source_id uuid not null,
  move_id uuid not null,
  qty numeric(19, 6) not null,
  amount bigint not null,
  -- What it changed the receipt's cost by.
  difference bigint not null,
  primary key (company_id, id),
  foreign key (company_id, move_id) references stock_moves
);
create index billed_receipts_by_move on billed_receipts (company_id, move_id);
create index billed_receipts_by_source on billed_receipts (company_id, source_id);
create trigger append_only before update or delete on billed_receipts execute function refuse_change();

-- The purchases that may have something left to bill or credit, so that finding them reads no history.
create table open_purchases (
  company_id uuid not null default current_company(),
  voucher_id uuid not null,
  party_id uuid,
  date date not null,
  primary key (company_id, voucher_id)
);
create index open_purchases_by_date on open_purchases (company_id, date, voucher_id);

create function open_purchase_of_voucher() returns trigger language plpgsql as $$
declare
  receipt_id uuid := case when new.purpose = 'purchase' then coalesce(new.reverses_id, new.id) else new.source_id end;
begin
  if receipt_id = new.id then
    insert into open_purchases values (new.company_id, new.id, new.party_id, new.date);
    return null;
  elsif new.purpose = 'supplierReturn' and new.reverses_id is not null then
    select source_id into receipt_id from stock_vouchers where company_id = new.company_id and id = new.reverses_id;
  end if;
  insert into open_purchases
  select company_id, id, party_id, date from stock_vouchers where company_id = new.company_id and id = receipt_id
  -- Updating takes the row's lock, so a bill that is clearing it waits and then sees this return.
  on conflict (company_id, voucher_id) do update set date = excluded.date;
  return null;
end $$;

create trigger open_purchase after insert on stock_vouchers
for each row when (new.purpose in ('purchase', 'supplierReturn')) execute function open_purchase_of_voucher();

create table budgets (
  company_id uuid not null default current_company(),
  id uuid not null,
  category text not null,
  period text not null,
  amount bigint not null check (amount between 0 and 1e15),
  note text,
  status text not null check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  -- A later budget for the same category and month has been approved.
  replaced boolean not null default false,
  approval_id uuid not null,
  user_id uuid not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, category) references expense_categories (company_id, code),
  foreign key (company_id, user_id) references users
);
create unique index budgets_one_a_month on budgets (company_id, period, category, status)
  where status in ('pending', 'approved') and not replaced;
