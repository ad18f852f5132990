import { standardRoles } from '@erp/domain/setup/standard-roles';
import { cast } from './demo/cast';
import type { StandInServer } from './stand-in-server';

/** What the dev app's sign-in panel and the end-to-end tests read. */
export function addDevRoutes({ http, mail, services }: StandInServer): void {
  http.get('/dev/mailbox', (_, reply) =>
    reply
      .type('text/plain; charset=utf-8')
      .send(
        mail.mails
          .map(({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`)
          .join('\n\n──────────\n\n') || 'No mail yet.',
      ),
  );

  http.get<{ Querystring: { email: string } }>('/dev/code', async (request) => {
    // Trying out the roles means signing in far more often than the limits allow.
    await services.pool.query('delete from rate_limits');
    return { code: mail.codeFor(request.query.email) };
  });

  http.get('/dev/people', async () =>
    Object.values(cast).map((person) => ({ ...person, role: standardRoles[person.role].name })),
  );
}
