import type { Company } from '@erp/domain/identity/entities';
import type { Identity } from './context';
import type { Transaction } from './db/transaction';
import { notSignedIn } from './failures';

// These open every request, so they are plain statements: stored functions took twice as long.

/** Confines the rest of the transaction to a company. Owners and superusers bypass policies, hence the role. */
const confineTo = (companyId: string) =>
  `set_config('erp.company', ${companyId}, true), set_config('role', tenant_role(), true)`;

const COMPANY = `json_build_object(
  'id', c.id, 'name', c.name, 'currency', c.currency, 'timeZone', c.time_zone, 'taxCode', c.tax_code,
  'address', c.address, 'defaultVatRate', trim_scale(c.default_vat_rate)::text, 'lockDate', c.lock_date,
  'createdAt', to_char(c.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))`;

const USER = `json_build_object(
  'id', u.id, 'companyId', u.company_id, 'email', u.email, 'fullName', u.full_name, 'roleId', u.role_id,
  'siteId', u.site_id, 'managerId', u.manager_id, 'language', u.language, 'active', u.active)`;

const ROLE = `json_build_object(
  'id', r.id, 'name', r.name, 'rank', r.rank, 'modules', r.modules, 'manages', r.manages, 'approves', r.approves,
  'alerts', r.alerts, 'approvalLimit', r.approval_limit, 'fieldRules', r.field_rules)`;

const ENTER_COMPANY = `select ${COMPANY}, ${confineTo('c.id::text')} from companies c where c.id = $1`;

/** Of the user `u`. `xmin` names the transaction that last changed a row. */
const VERSION = `concat_ws(' ', u.company_id, u.id, u.xmin,
  (select xmin from roles where (company_id, id) = (u.company_id, u.role_id)),
  (select xmin from companies where id = u.company_id))`;

const ENTER_SESSION = `
  select json_build_object('email', s.email, 'member', entered.member, 'version', entered.version), entered.confined
  from sessions s left join lateral (
    select json_build_object('user', ${USER}, 'role', ${ROLE}, 'company', ${COMPANY}) as member,
      ${VERSION} as version, concat(${confineTo('c.id::text')}) as confined
    from users u
    join roles r on (r.company_id, r.id) = (u.company_id, u.role_id)
    join companies c on c.id = u.company_id
    where u.email = s.email and u.active
    limit 1
  ) entered on true
  where s.id = $1`;

const REENTER_SESSION = `select ${confineTo(`coalesce((
  select u.company_id::text from users u
  where u.email = (select email from sessions where id = $1) and u.active and ${VERSION} = $2), '')`)}`;

export async function enterCompany(tx: Transaction, companyId: string): Promise<Company> {
  const company = await tx.value<Company | undefined>(ENTER_COMPANY, [companyId]);
  if (!company) throw new Error('There is no such company');
  return company;
}

/** Reads who a session is now and, if they have a company, confines the transaction to it. */
export async function enterSession(tx: Transaction, sessionId: string): Promise<Identity> {
  const person = await tx.value<Identity | undefined>(ENTER_SESSION, [sessionId]);
  if (!person) throw notSignedIn();
  return { ...person, member: person.member ?? undefined };
}

/** Says whether a session is still this member. If not, it confines the transaction to no company at all. */
export const reenterSession = async (tx: Transaction, sessionId: string, { version }: Identity): Promise<boolean> =>
  (await tx.value<string>(REENTER_SESSION, [sessionId, version])) !== '';
