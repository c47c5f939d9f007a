import { listAlternatives } from '../operations.ts';
import { listOddValues } from './odd-values.ts';

// A mutation is `{ path, value }`: it replaces one value in an example's input.

const ODD_URL_VALUES = ['%', '%E0%A4%A', '%ED%A0%80', '..%2F..', 'NaN,Infinity', '90,180', '0,0'];

export function replaceValue(target, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = replaceValue(copy[key], remainingPath, value);
  return copy;
}

/** Lists the primitive values inside `value`, each with its path. */
export function listLeaves(value, path = []) {
  if (Buffer.isBuffer(value)) return [];
  if (typeof value !== 'object' || value === null) return [{ path, value }];
  return Object.entries(value).flatMap(([key, child]) => listLeaves(child, [...path, key]));
}

/** Selects the alternative of a union whose discriminator matches `value`. */
function selectAlternative(schema, value) {
  const alternatives = listAlternatives(schema);
  const isMatch = ({ properties = {} }) =>
    Object.entries(properties).some(
      ([key, property]) => property.enum?.length === 1 && property.enum[0] === value?.[key],
    );
  return alternatives.find(isMatch) ?? alternatives[0];
}

/** Covers each property of `schema`, the omitted ones included, and the first item of an array. */
function listJsonMutations(unresolvedSchema, validValue, path) {
  const schema = selectAlternative(unresolvedSchema, validValue);
  const mutations = listOddValues(schema, validValue).map((value) => ({ path, value }));
  if (!validValue) return mutations;

  const childSchemas = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  const childMutations = Object.entries(childSchemas).flatMap(([key, childSchema]) =>
    listJsonMutations(childSchema, validValue[key], [...path, key]),
  );
  return [...mutations, ...childMutations];
}

function listParameterMutations({ name, in: location, schema }) {
  const encodedValues = listOddValues(selectAlternative(schema))
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .map((value) => encodeURIComponent(String(value).toWellFormed()));
  const values = [...encodedValues, ...ODD_URL_VALUES];
  if (location === 'path') return values.map((value) => ({ path: ['params', name], value }));

  const repeatedParameter = `1&${name}=2`;
  return [...values, undefined, repeatedParameter].map((value) => ({
    path: ['query', name],
    value,
  }));
}

export function listSchemaMutations({ parameters = [], requestBody }, input) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.flatMap(listParameterMutations),
    ...(bodySchema ? listJsonMutations(bodySchema, input.body, ['body']) : []),
  ];
}
