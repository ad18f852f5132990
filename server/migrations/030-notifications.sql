create table notifications (
  company_id uuid not null default current_company(),
  id uuid not null,
  user_id uuid not null,
  kind text not null,
  title jsonb not null,
  body jsonb not null,
  detail jsonb,
  ref_type text not null,
  ref_id uuid not null,
  read boolean not null default false,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, user_id) references users
);
create index notifications_by_user on notifications (company_id, user_id, id);
create index notifications_unread on notifications (company_id, user_id) where not read;

-- A device is a session, so signing out, in any way, ends its pushes.
create table push_devices (
  company_id uuid not null default current_company(),
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null,
  service text not null check (service in ('fcm', 'apns', 'web')),
  push_token text not null unique,
  primary key (company_id, session_id),
  foreign key (company_id, user_id) references users
);
create index push_devices_by_session on push_devices (session_id);
create index push_devices_by_user on push_devices (company_id, user_id);

-- A device belongs to whoever signed in there last, who may be of another company.
create function release_push_token(token text) returns void language plpgsql security definer set search_path from current as $$
begin
  perform pg_advisory_xact_lock(hashtextextended(token, 0));
  delete from push_devices where push_token = token;
end $$;

-- The kinds of notification that a person wants in the inbox alone.
create table muted_kinds (
  company_id uuid not null default current_company(),
  user_id uuid not null,
  kind text not null,
  primary key (company_id, user_id, kind),
  foreign key (company_id, user_id) references users
);
