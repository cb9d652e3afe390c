import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { PROBLEM_CONTENT_TYPE, PROBLEM_STATUSES, problemSchema } from '../src/http/problem.ts';
import { BODY_CONTENT_TYPES, noInputSchema, type Route } from '../src/http/route.ts';

const PROBLEM_CONTENT = { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } };

function describeRequestBody({
  bodyFormat,
  input,
}: Route): ZodOpenApiRequestBodyObject | undefined {
  if (!bodyFormat) return undefined;
  return {
    required: true,
    content: { [BODY_CONTENT_TYPES[bodyFormat]]: { schema: input.shape.body } },
  };
}

function describeSuccessResponses({ output, responses }: Route): ZodOpenApiResponsesObject {
  if (output) {
    return { 200: { description: 'OK', content: { 'application/json': { schema: output } } } };
  }
  return responses ?? { 204: { description: 'No Content' } };
}

function describeProblemResponses({ audience, problems = [] }: Route): ZodOpenApiResponsesObject {
  const codes = audience === 'public' ? problems : ['unauthorized' as const, ...problems];
  const responses: ZodOpenApiResponsesObject = {
    default: { description: 'An invalid request or a server failure', content: PROBLEM_CONTENT },
  };
  for (const status of new Set(codes.map((code) => PROBLEM_STATUSES[code]))) {
    const description = codes.filter((code) => PROBLEM_STATUSES[code] === status).join(', ');
    responses[`${status}`] = { description, content: PROBLEM_CONTENT };
  }
  return responses;
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { params = noInputSchema, query = noInputSchema } = route.input.shape;
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: [route.audience],
    security: route.audience === 'public' ? [] : [{ [route.audience]: [] }],
    requestParams: { path: params, query },
    requestBody: describeRequestBody(route),
    responses: { ...describeSuccessResponses(route), ...describeProblemResponses(route) },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Otodana API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: {
        member: { type: 'http', scheme: 'bearer', description: 'An access token' },
        admin: { type: 'http', scheme: 'bearer', description: 'ADMIN_API_KEY' },
      },
    },
  });
}
