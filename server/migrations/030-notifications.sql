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
