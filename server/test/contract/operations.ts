import { buildOpenApiDocument } from '../../scripts/build-openapi-document.ts';

/** The JSON Schema keywords that the contract tests read. */
export interface JsonSchema {
  $ref?: string;
  oneOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

interface OperationObject {
  operationId: string;
  parameters?: { name: string; in: 'path' | 'query'; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
  responses: Record<string, unknown>;
}

export interface Operation extends OperationObject {
  method: string;
  path: string;
}

const document = buildOpenApiDocument() as {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
};

export const operations: Operation[] = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    method: method.toUpperCase(),
    path,
  })),
);

export function getOperation(operationId: string): Operation {
  const operation = operations.find((candidate) => candidate.operationId === operationId);
  if (!operation) throw new Error(`the OpenAPI document has no operation ${operationId}`);
  return operation;
}

/** Resolves references, and flattens unions into their alternatives. */
export function listAlternatives(schema: JsonSchema): JsonSchema[] {
  const componentName = schema.$ref?.split('/').at(-1);
  if (componentName) return listAlternatives(document.components.schemas[componentName]!);
  return (schema.oneOf ?? schema.anyOf)?.flatMap(listAlternatives) ?? [schema];
}
