import { randomUUID } from 'node:crypto';
import { Agent, request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { operationOf } from '@erp/domain/contract';
import { project } from '@erp/domain/core/schema-walk';

const MOST_TRIES = 600;

/** A repeat is answered from the log, which keeps no secrets such as a position. */
const asStored = (name, { status, body }) =>
  status === 200 ? project(operationOf(name).output, body, (tag) => tag.kind !== 'secret') : body;

/** Calls either server as a careful client would: the same request again, until there is an answer. */
export function network({ servers, random, count, problems, mayBeUnavailable }) {
  const agent = new Agent({ keepAlive: true });
  /** By `clientId`: whether the command was applied, and whether its document carries that id as a tag. */
  const acknowledged = new Map();

  const post = (address, { token }, path, body) =>
    new Promise((resolve, reject) => {
      const type = Buffer.isBuffer(body) ? 'application/octet-stream' : 'application/json';
      const headers = { authorization: `Bearer ${token}`, 'content-type': type };
      request(`${address}/${path}`, { method: 'POST', agent, headers }, (reply) =>
        reply.toArray().then((chunks) => {
          const text = Buffer.concat(chunks).toString();
          resolve({
            status: reply.statusCode,
            body: reply.headers['content-type'].includes('json') ? JSON.parse(text) : text,
          });
        }, reject),
      )
        .on('error', reject)
        .end(body);
    });

  async function untilAnswered(person, path, body) {
    for (let tries = 0; tries < MOST_TRIES; tries += 1) {
      const server = random.pick(servers.filter(({ address }) => address));
      const sentAt = performance.now();
      const answer = await post(server?.address, person, path, body).catch(() => undefined);
      if (answer && answer.status !== 503) return answer;
      count(answer ? 'unavailable' : 'unanswered');
      await sleep(Math.min(50 + tries * 20, 200));
      if (answer && !mayBeUnavailable(server, path, sentAt)) problems.push(`${path} answered 503 with nothing broken`);
    }
    return { status: 'nothing' };
  }

  /** Gives the result, or undefined for a refusal. `input` may be a function of the tag that its document should carry. */
  async function call(person, name, input = {}, bytes = undefined) {
    const { kind, access } = operationOf(name);
    const clientId = kind === 'command' && access !== 'public' ? randomUUID() : undefined;
    const isTagged = typeof input === 'function';
    const sent = { ...(isTagged ? input(`tag ${clientId}`) : input), clientId };
    const send = () =>
      bytes
        ? untilAnswered(person, `${name}?${new URLSearchParams(sent)}`, bytes)
        : untilAnswered(person, name, JSON.stringify(sent));

    const isRepeated = clientId && random.chance(0.05);
    const [answer, repeat] = await Promise.all(isRepeated ? [send(), send()] : [send()]);
    if (isRepeated) count('sentTwice');
    if (isRepeated && !isDeepStrictEqual(asStored(name, answer), asStored(name, repeat)))
      problems.push(`${name} answered a repeat differently`);
    // The stories send nothing near a limit, so that refusal means that a constraint caught what a use case missed.
    if (![200, 403, 404, 409].includes(answer.status) || answer.body.code === 'over_limit')
      problems.push(`${name} ${JSON.stringify(sent)} answered ${answer.status} ${JSON.stringify(answer.body)}`);

    const isApplied = answer.status === 200;
    if (clientId) acknowledged.set(clientId, { name, isApplied, isTagged });
    count(clientId ? (isApplied ? 'applied' : 'refused') : 'read');
    count('operations');
    return isApplied ? answer.body : undefined;
  }

  return { call, acknowledged, close: () => agent.destroy() };
}
