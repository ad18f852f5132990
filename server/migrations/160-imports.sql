-- Saving a person refuses an address that is active in another company. This lets a preview name the row beforehand.
create function emails_active_elsewhere(emails text[]) returns setof text
language sql stable security definer set search_path from current as $$
  select email from users where active and email = any(emails) and company_id <> current_company()
$$;
