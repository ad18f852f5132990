import { operationNames, operationOf, type OperationName } from '@erp/domain/contract';
import type { Access } from '@erp/domain/core/access';
import * as z from 'zod';
import { commandEnvelope } from './pipeline';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const failure = z.object({
  code: z.string(),
  message: z.string(),
  details: z.object({ field: z.string().optional(), confirm: z.string().optional() }).optional(),
});
const bytes = { '*/*': { schema: { type: 'string', format: 'binary' } } };

function schemaOf(schema: z.ZodType): JsonSchema {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, { io: 'input' });
  return described;
}

const asJson = (schema: JsonSchema) => ({ 'application/json': { schema } });

function withClientId(schema: JsonSchema): JsonSchema {
  if (schema.oneOf) return { oneOf: schema.oneOf.map(withClientId) };
  return { ...schema, properties: { ...schemaOf(commandEnvelope).properties, ...schema.properties } };
}

function whoMayCall(access: Access): string {
  if (typeof access === 'string')
    return { public: 'Anyone.', signedIn: 'Anyone signed in.', member: 'Any member of a company.' }[access];
  return `A role that ${[...access.modules.map((module) => `works in ${module}`), ...access.manages.map((module) => `manages ${module}`)].join(', or ')}.`;
}

function describe(name: OperationName) {
  const { kind, title, access, input, output, uploadLimit } = operationOf(name);
  const body = kind === 'command' && access !== 'public' ? withClientId(schemaOf(input)) : schemaOf(input);
  const inQuery = ([key, schema]: [string, unknown]) => ({
    name: key,
    in: 'query',
    required: body.required?.includes(key) ?? false,
    schema,
  });
  return {
    operationId: name.replaceAll('/', '_'),
    tags: name.split('/', 1),
    summary: title.en,
    description: whoMayCall(access),
    'x-kind': kind,
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: uploadLimit ? Object.entries(body.properties ?? {}).map(inQuery) : undefined,
    requestBody: { required: true, content: uploadLimit ? bytes : asJson(body) },
    responses: {
      200: {
        description: 'The result. Fields that the role may not see are absent.',
        content: kind === 'download' ? bytes : asJson(schemaOf(output)),
      },
      default: { $ref: '#/components/responses/Failure' },
    },
  };
}

export const openApiDocument = () => ({
  openapi: '3.1.0',
  info: {
    title: 'Erp System',
    version: '1',
    description: 'Any operation whose `x-kind` is `query` can also be followed on the WebSocket at `/live`.',
  },
  paths: Object.fromEntries(operationNames.map((name) => [`/${name}`, { post: describe(name) }])),
  components: {
    securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    responses: {
      Failure: { description: 'Why it failed, in the `Accept-Language`.', content: asJson(schemaOf(failure)) },
    },
  },
});
