create table approvals (
  company_id uuid not null default current_company(),
  id uuid not null,
  type text not null check (type in ('spend', 'invoice', 'budget', 'leave', 'overtime', 'expense')),
  subject text not null,
  ref_id uuid not null,
  title jsonb not null,
  requester_id uuid not null,
  amount bigint check (amount >= 0),
  urgent boolean not null,
  status text not null check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  approver_id uuid check (approver_id <> requester_id),
  reason text,
  decided_at timestamptz,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, requester_id) references users,
  foreign key (company_id, approver_id) references users,
  check ((status = 'pending') = (decided_at is null)),
  check ((status in ('approved', 'rejected')) = (approver_id is not null)),
  check (status <> 'rejected' or reason is not null)
);
create unique index approvals_pending on approvals (company_id, ref_id) where decided_at is null;
create index approvals_by_record on approvals (company_id, ref_id, id);
create index approvals_decided on approvals (company_id, decided_at, id) where approver_id is not null;
create index approvals_by_approver on approvals (company_id, approver_id, decided_at, id);
create index approvals_by_type on approvals (company_id, type, decided_at, id);
create trigger decisions_are_final before update or delete on approvals
  for each row when (old.status <> 'pending') execute function refuse_change();
