const WRONG_TYPE_VALUES = [undefined, null, true, 7, 'text', [], {}];
const ODD_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308];
const ODD_STRINGS = ['', ' ', 'a\0b', '\ud800', `'"<&%_\\ \u202e😀`, '__proto__'];

const ODD_STRINGS_BY_FORMAT = {
  uuid: ['a\0b', '00000000-0000-0000-0000-000000000000', 'ABCDEF00-0000-4000-8000-000000000000'],
  date: ['0000-01-01', '1900-01-01', '2027-02-30', '2999-12-31', '9999-12-31'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00+23:59',
    '1970-01-01T00:00:00Z',
    '2027-02-30T00:00:00Z',
    '2027-06-30T23:59:60Z',
    '2999-12-31T23:59:59.999999999-23:59',
    '9999-12-31T23:59:59-23:59',
  ],
};

function listOddNumbers({ minimum, maximum }) {
  const limits = [minimum, minimum - 1, maximum, maximum + 1].filter(Number.isFinite);
  return [...ODD_NUMBERS, ...limits];
}

function listOddStrings({ format, maxLength }) {
  if (format in ODD_STRINGS_BY_FORMAT) return ODD_STRINGS_BY_FORMAT[format];
  const lengths = maxLength ? [maxLength, maxLength + 1] : [5000];
  return [...ODD_STRINGS, ...lengths.map((length) => 'x'.repeat(length))];
}

function listOddArrays({ maxItems = 5000 }, items) {
  return [2, maxItems, maxItems + 1].map((length) => Array(length).fill(items?.[0]));
}

function listValuesOfType(schema, validValue) {
  const types = [schema.type].flat();
  if (schema.enum) return ['__proto__'];
  if (types.includes('string')) return listOddStrings(schema);
  if (types.includes('number') || types.includes('integer')) return listOddNumbers(schema);
  return types.includes('array') ? listOddArrays(schema, validValue) : [];
}

/** Values at and past the limits of `schema`, and values of the wrong type. Some are valid. */
export function listOddValues(schema, validValue) {
  return [...new Set([...WRONG_TYPE_VALUES, ...listValuesOfType(schema, validValue)])];
}
