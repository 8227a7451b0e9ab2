import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError } from '../http/ApiError';
import { PUBLIC_ROUTE } from './publicRoute';
import { registerFormRoute } from './registerFormRoute';

export interface FormState {
  values: Record<string, string>;
  invalidFieldNames: string[];
  failure?: 'rateLimited' | 'unexpected';
}

interface FormPage<Schema extends z.ZodObject> {
  path: string;
  schema: Schema;
  sendForm: (reply: FastifyReply, state: FormState) => FastifyReply;
  /** Resolves to the URL of the result page, so that a reload does not submit again. */
  submitForm: (form: z.output<Schema>, request: FastifyRequest) => Promise<string>;
}

const formValuesSchema = z.record(z.string(), z.string().catch('')).catch({});

/** After any failure, the form is sent again with the submitted values. */
export function registerFormPage<Schema extends z.ZodObject>(
  server: FastifyInstance,
  { path, schema, sendForm, submitForm }: FormPage<Schema>,
): void {
  server.get(path, PUBLIC_ROUTE, (_request, reply) =>
    sendForm(reply, { values: {}, invalidFieldNames: [] }),
  );
  registerFormRoute(server, path, async (request, reply) => {
    const values = formValuesSchema.parse(request.body);
    const result = schema.safeParse(values);
    const invalidFieldNames = result.error?.issues.map((issue) => String(issue.path[0])) ?? [];
    const state = { values, invalidFieldNames };
    if (!result.success) return sendForm(reply.code(400), state);

    let resultUrl: string;
    try {
      resultUrl = await submitForm(result.data, request);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'rate_limited') {
        reply.header('retry-after', error.retryAfterSeconds);
        return sendForm(reply.code(429), { ...state, failure: 'rateLimited' });
      }
      request.log.error({ err: error }, 'request failed');
      return sendForm(reply.code(500), { ...state, failure: 'unexpected' });
    }
    return reply.redirect(resultUrl, 303);
  });
}
