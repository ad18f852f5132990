create table roles (
  company_id uuid not null default current_company() references companies,
  id uuid not null,
  name text collate "vi-x-icu" not null,
  rank int not null,
  modules text[] not null,
  manages text[] not null check (manages <@ modules),
  approves text[] not null,
  alerts text[] not null,
  approval_limit bigint check (approval_limit >= 0),
  field_rules jsonb not null,
  primary key (company_id, id)
);

create table users (
  company_id uuid not null default current_company(),
  id uuid not null,
  email text not null,
  full_name text collate "vi-x-icu" not null,
  role_id uuid not null,
  site_id uuid,
  manager_id uuid check (manager_id <> id),
  language text not null default 'vi',
  active boolean not null,
  search_text text not null,
  primary key (company_id, id),
  constraint users_email unique (company_id, email),
  constraint users_role foreign key (company_id, role_id) references roles,
  constraint users_manager foreign key (company_id, manager_id) references users
);
-- A person works for one company at a time.
create unique index users_active_email on users (email) where active;

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  expires_at timestamptz not null,
  tries int not null
);

create table rate_limits (
  key text primary key,
  hits int not null,
  resets_at timestamptz not null
);

-- A session belongs to an address, not a user: it starts before its person has a company.
create table sessions (
  id uuid primary key,
  email text not null,
  device_name text,
  generation int not null default 0,
  used_generation int not null default -1,
  created_at timestamptz not null,
  last_seen_at timestamptz not null
);
create index sessions_by_email on sessions (email);
alter table sessions enable row level security;
create policy own_company on sessions using (exists (select from users where users.email = sessions.email and active));
