create table work_sites (
  company_id uuid not null default current_company() references companies,
  id uuid not null,
  name text collate "vi-x-icu" not null,
  lat double precision not null check (abs(lat) <= 90),
  lng double precision not null check (abs(lng) <= 180),
  radius_m int not null check (radius_m > 0),
  method text not null check (method in ('gps', 'face', 'either')),
  archived boolean not null,
  primary key (company_id, id)
);
alter table users add constraint users_site foreign key (company_id, site_id) references work_sites;
create index users_by_manager on users (company_id, manager_id);

create table shifts (
  company_id uuid not null default current_company(),
  id uuid not null,
  user_id uuid not null,
  date date not null,
  started_at timestamptz not null,
  ended_at timestamptz check (ended_at >= started_at),
  state text not null check (state in ('open', 'closed', 'forgotten', 'void')),
  minutes int not null default 0 check (minutes between 0 and 16 * 60),
  night_minutes int not null default 0 check (night_minutes between 0 and minutes),
  primary key (company_id, id),
  foreign key (company_id, user_id) references users,
  check (state = 'closed' or minutes = 0),
  check (state <> 'closed' or ended_at is not null)
);
create unique index shifts_one_open on shifts (company_id, user_id) where state = 'open';
create index shifts_by_date on shifts (company_id, date);
create index shifts_by_user on shifts (company_id, user_id, date);

-- One row for each punch. Corrections change its shift, and leave it as it was made.
create table attendance (
  company_id uuid not null default current_company(),
  id uuid not null,
  user_id uuid not null,
  shift_id uuid,
  kind text not null check (kind in ('in', 'out')),
  at timestamptz not null,
  method text not null check (method in ('gps', 'face')),
  result text not null check (result in ('accepted', 'rejected', 'review')),
  doubt text,
  lat double precision,
  lng double precision,
  accuracy_m int,
  distance_m int,
  score double precision check (score between 0 and 1),
  reviewer_id uuid check (reviewer_id <> user_id),
  review_note text,
  primary key (company_id, id),
  unique (company_id, shift_id, kind),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, reviewer_id) references users,
  foreign key (company_id, shift_id) references shifts,
  check (shift_id is not null or result = 'rejected')
);
create index attendance_by_user on attendance (company_id, user_id, at, id);
create index attendance_in_review on attendance (company_id, at, id) where result = 'review';

create table shift_corrections (
  company_id uuid not null default current_company(),
  id uuid not null,
  shift_id uuid not null,
  by_id uuid not null,
  at timestamptz not null,
  reason text not null check (reason <> ''),
  started_at timestamptz,
  ended_at timestamptz,
  primary key (company_id, shift_id, id),
  foreign key (company_id, shift_id) references shifts,
  foreign key (company_id, by_id) references users
);
create trigger append_only before update or delete on shift_corrections execute function refuse_change();

create table face_enrolments (
  company_id uuid not null default current_company(),
  user_id uuid not null,
  -- One for each photo, encrypted.
  templates bytea[] not null,
  consent_at timestamptz not null,
  recorded_by uuid not null,
  primary key (company_id, user_id),
  foreign key (company_id, user_id) references users,
  foreign key (company_id, recorded_by) references users
);
