create table parties (
  company_id uuid not null default current_company() references companies,
  id uuid not null,
  kind text not null check (kind in ('customer', 'supplier')),
  code text not null,
  name text collate "vi-x-icu" not null,
  tax_code text,
  address text,
  contacts jsonb not null,
  payment_terms_days int not null check (payment_terms_days >= 0),
  credit_limit bigint check (credit_limit >= 0),
  archived boolean not null,
  search_text text not null,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, id),
  constraint parties_code unique (company_id, kind, code)
);
create index parties_by_name on parties (company_id, kind, name, id);
create index parties_by_tax_code on parties (company_id, tax_code) where tax_code is not null;
create index parties_search on parties using gin (trigrams_of(search_text)) with (fastupdate = off);
create index parties_changed on parties (company_id, kind, changed, id);
create trigger mark_changed before update on parties for each row execute function mark_changed();

-- How people search for a party's document: 42 finds SO-00042.
create function digits_of(number text) returns text language sql immutable strict
return coalesce(ltrim(substring(number from '(\d+)\D*$'), '0'), '');
