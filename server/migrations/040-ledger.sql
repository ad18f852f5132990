create table accounts (
  company_id uuid not null default current_company() references companies,
  -- What code and journal lines call it. Its code and name are the company's to change.
  key text not null,
  code text collate "C" not null,
  name text not null,
  kind text not null check (kind in ('money', 'asset', 'liability', 'equity', 'revenue', 'cogs', 'opex')),
  bank_bin text,
  bank_number text,
  primary key (company_id, key),
  constraint accounts_code unique (company_id, code)
);

create table expense_categories (
  company_id uuid not null default current_company() references companies,
  id uuid not null,
  code text not null,
  name text collate "vi-x-icu" not null,
  archived boolean not null default false,
  primary key (company_id, id),
  constraint expense_categories_code unique (company_id, code)
);

create table lock_dates (
  company_id uuid not null default current_company(),
  id uuid not null,
  lock_date date,
  reopens boolean not null,
  reason text check (reason is not null or not reopens),
  user_id uuid not null,
  at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
create trigger append_only before update or delete on lock_dates execute function refuse_change();

-- Postings share this lock and closing takes it alone, so nothing slips into a month as it closes.
create function books_lock() returns bigint language sql stable
return hashtextextended('books ' || current_company(), 0);

create table journal_entries (
  company_id uuid not null default current_company(),
  id uuid not null,
  date date not null,
  source_type text not null,
  source_id uuid not null,
  -- The number of the document that posted it.
  reference text not null,
  memo text,
  -- Only of entries made by hand.
  search_text text,
  reverses_id uuid,
  user_id uuid not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, reverses_id) references journal_entries
);
create index journal_entries_by_date on journal_entries (company_id, date, id);
create index journal_entries_by_source on journal_entries (company_id, source_id);
create index journal_entries_by_reference on journal_entries (company_id, reference);
create index journal_entries_by_hand on journal_entries (company_id, date, id) where search_text is not null;
create index journal_entries_search on journal_entries using gin (trigrams_of(search_text)) with (fastupdate = off)
  where search_text is not null;
create unique index journal_entries_reversed_once on journal_entries (company_id, reverses_id) where reverses_id is not null;
create trigger append_only before update or delete on journal_entries execute function refuse_change();

create table journal_lines (
  company_id uuid not null default current_company(),
  entry_id uuid not null,
  line_no int not null,
  date date not null,
  account text not null,
  -- Debits are positive and credits negative.
  amount bigint not null check (amount <> 0 and abs(amount) <= 1e15),
  -- Splits an account's totals: an expense's category, or why money moved.
  category text not null default '',
  -- The customer, supplier or member of staff whose debt this changes.
  party_id uuid,
  view text generated always as (case
    when account in ('revenue', 'returns') then 'revenue'
    when account in ('cogs', 'opex') then account
    when category in ('cash_in', 'cash_out') then category
  end) stored,
  primary key (company_id, entry_id, line_no),
  foreign key (company_id, entry_id) references journal_entries deferrable initially deferred,
  foreign key (company_id, account) references accounts
);
create index journal_lines_by_account on journal_lines (company_id, account, date, entry_id);
create index journal_lines_by_party on journal_lines (company_id, party_id, date, entry_id, line_no) include (account, amount)
  where party_id is not null;
create index journal_lines_by_view on journal_lines (company_id, view, date, entry_id, line_no) where view is not null;
create trigger append_only before update or delete on journal_lines execute function refuse_change();

-- Reports read these sums, so they cost the same in the fifth year as in the first.
create table ledger_totals (
  company_id uuid not null,
  span text not null check (span in ('day', 'month')),
  start date not null,
  account text not null,
  category text not null,
  slot int not null,
  debit bigint not null,
  credit bigint not null,
  primary key (company_id, span, start, account, category, slot)
) with (fillfactor = 70);

create function post_journal_lines() returns trigger language plpgsql as $$
declare
  company int := hashtext(current_company()::text);
  free_slot int := 0;
  broken record;
begin
  perform pg_advisory_xact_lock_shared(books_lock());
  select sum(amount) <> 0 as is_unbalanced into broken from added group by company_id, entry_id
  having sum(amount) <> 0 or min(date) <= (select lock_date from companies where id = current_company());
  if broken.is_unbalanced then
    raise exception 'a journal entry must balance';
  elsif found then
    raise check_violation using message = 'the period is closed', constraint = 'journal_lines_open_period';
  end if;

  -- Each open transaction adds to rows of its own, so postings neither queue nor deadlock on a total.
  while not pg_try_advisory_xact_lock(company, free_slot) loop
    free_slot := free_slot + 1;
  end loop;

  insert into ledger_totals as total
  select company_id, span, start, account, category, free_slot, sum(greatest(amount, 0)), sum(greatest(-amount, 0))
  from added, lateral (values ('day', date), ('month', date_trunc('month', date::timestamp)::date)) as spans (span, start)
  group by company_id, span, start, account, category
  on conflict (company_id, span, start, account, category, slot)
  do update set debit = total.debit + excluded.debit, credit = total.credit + excluded.credit;
  return null;
end $$;

create trigger post_lines after insert on journal_lines referencing new table as added
for each statement execute function post_journal_lines();
