import type { Request, Response } from 'express';
import { z } from 'zod';
import type { ZodOpenApiResponsesObject } from 'zod-openapi';
import { authenticateAdmin, authenticateMember } from '../auth/authentication.ts';
import type { MemberDevice } from '../auth/authRepository.ts';
import type { SignInLimiter } from '../auth/signInLimiter.ts';
import type { Config } from '../config.ts';
import type { TaskTracker } from '../createTaskTracker.ts';
import type { Database } from '../database/database.ts';
import { parseInput } from './parseInput.ts';
import type { ProblemCode } from './problem.ts';

export interface AppContext {
  config: Config;
  database: Database;
  signInLimiter: SignInLimiter;
  /** Shutdown waits for its tasks before it closes the database. */
  taskTracker: TaskTracker;
}

export interface RequestContext extends AppContext {
  request: Request;
  response: Response;
}

export interface MemberContext extends RequestContext {
  session: MemberDevice;
}

export const BODY_CONTENT_TYPES = {
  json: 'application/json',
  form: 'application/x-www-form-urlencoded',
  binary: 'application/octet-stream',
};

export type BodyFormat = keyof typeof BODY_CONTENT_TYPES;

type InputSchema = z.ZodType & {
  shape: { params?: z.ZodObject; query?: z.ZodObject; body?: z.ZodType };
};

/** The part of a route that both validates its requests and documents it in openapi.json. */
interface Operation<Input = InputSchema, Output = z.ZodType> {
  operationId: string;
  method: 'get' | 'head' | 'post' | 'put' | 'delete';
  /** In OpenAPI syntax: `/artists/{id}`. */
  path: string;
  summary: string;
  input: Input;
  /** Defaults to `json` when `input` has a body. A `binary` body is left for `handle` to stream. */
  bodyFormat?: BodyFormat;
  /** The JSON that `handle` returns. Without `output` or `responses`, the route answers 204. */
  output?: Output;
  /** Declared by a route whose `handle` writes the response itself. */
  responses?: ZodOpenApiResponsesObject;
  /** Problems other than those of authentication, validation and database availability. */
  problems?: ProblemCode[];
}

interface RouteDefinition<Input, Output, Context> extends Operation<Input, Output> {
  handle(input: z.output<Input>, context: Context): Promise<z.output<Output>>;
}

export interface Route extends Operation {
  audience: 'public' | 'member' | 'admin';
  execute(context: RequestContext): Promise<unknown>;
}

export const noInputSchema = z.object({});

function createRouteFactory<Context>(
  audience: Route['audience'],
  authenticate: (context: RequestContext) => Promise<Context>,
) {
  return <Input extends InputSchema, Output extends z.ZodType = z.ZodVoid>({
    handle,
    ...operation
  }: RouteDefinition<Input, Output, Context>): Route => ({
    bodyFormat: operation.input.shape.body ? 'json' : undefined,
    ...operation,
    audience,
    async execute(requestContext) {
      const context = await authenticate(requestContext);
      return handle(parseInput(operation.input, requestContext.request), context);
    },
  });
}

export const definePublicRoute = createRouteFactory('public', async (context) => context);

export const defineMemberRoute = createRouteFactory<MemberContext>('member', async (context) => ({
  ...context,
  session: await authenticateMember(context.database, context.request),
}));

export const defineAdminRoute = createRouteFactory('admin', async (context) => {
  authenticateAdmin(context.config, context.request);
  return context;
});
