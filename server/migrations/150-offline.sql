alter table expense_categories add changed xid8 not null default pg_current_xact_id();
create trigger mark_changed before update on expense_categories for each row execute function mark_changed();
