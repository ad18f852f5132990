-- A company that has no row here has the default calendar.
create table work_calendars (
  company_id uuid primary key default current_company() references companies,
  settings jsonb not null
);

create table requests (
  company_id uuid not null default current_company(),
  id uuid not null,
  number text not null,
  type text not null,
  user_id uuid not null,
  approval_id uuid not null,
  status text not null check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  "from" date not null,
  "to" date not null check ("to" >= "from"),
  note text,
  amount bigint check (amount > 0),
  category text,
  trip text,
  leave_type text check (leave_type in ('annual', 'sick', 'unpaid', 'other')),
  starts_at_noon boolean not null default false,
  ends_at_noon boolean not null default false,
  days numeric(4, 1) check (days > 0),
  hours numeric(8, 6) check (hours > 0 and hours <= 24),
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, approval_id) references approvals,
  foreign key (company_id, category) references expense_categories (company_id, code),
  check (case type
    when 'spend' then (amount, category) is not null
    when 'expense' then (amount, trip) is not null
    when 'leave' then (leave_type, days) is not null
    when 'overtime' then hours is not null
    else false end)
);
create index requests_by_user on requests (company_id, user_id, created_at, id);
create index requests_overtime on requests (company_id, "from", user_id) where hours is not null;

-- The working half days of leave that is pending or approved. The key is what refuses overlapping leave.
create table leave_halves (
  company_id uuid not null default current_company(),
  user_id uuid not null,
  date date not null,
  is_afternoon boolean not null,
  request_id uuid not null,
  constraint leave_halves_once primary key (company_id, user_id, date, is_afternoon),
  foreign key (company_id, request_id) references requests
);
create index leave_halves_by_date on leave_halves (company_id, date);
create index leave_halves_by_request on leave_halves (company_id, request_id);
