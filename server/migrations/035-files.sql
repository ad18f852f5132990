-- The bytes are in the file store, encrypted.
create table files (
  company_id uuid not null default current_company(),
  id uuid not null,
  owner_id uuid not null,
  name text not null,
  content_type text not null,
  size int not null,
  is_photo boolean not null,
  sha256 text not null,
  ref_type text,
  ref_id uuid,
  position int not null default 0,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, owner_id) references users,
  check ((ref_type is null) = (ref_id is null))
);
create index files_by_record on files (company_id, ref_id) where ref_id is not null;
create index files_by_age on files (company_id, ref_type, created_at);
