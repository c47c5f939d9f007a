const MEGABYTE = 1024 * 1024;

const replaceBody = (body) => (request) => ({ ...request, body });

const changeBody = (getBody) => (request) => ({
  ...request,
  body: getBody(Buffer.from(request.body)),
});

const setHeader = (name, value) => (request) => ({
  ...request,
  headers: { ...request.headers, [name]: value },
});

const fillSecondHalf = (byte) => changeBody((body) => body.fill(byte, body.length >> 1));

/** The latin1 encoding maps each byte to one character, so other bytes stay as they are. */
const replaceBytes = (pattern, replacement) =>
  changeBody((body) =>
    Buffer.from(body.toString('latin1').replace(pattern, replacement), 'latin1'),
  );

const COMMON_CHANGES = {
  'empty body': replaceBody(''),
  'truncated body': changeBody((body) => body.subarray(0, body.length >> 1)),
  'NUL bytes in the body': fillSecondHalf(0),
  'invalid UTF-8 in the body': fillSecondHalf(0xff),
  'wrong content type': setHeader('Content-Type', 'text/plain'),
  'invalid content type': setHeader('Content-Type', ';;'),
  'unknown charset': setHeader('Content-Type', 'application/json; charset=utf-99'),
  'false gzip encoding': setHeader('Content-Encoding', 'gzip'),
  'unknown encoding': setHeader('Content-Encoding', 'unknown'),
};

const JSON_CHANGES = {
  'deep nesting': replaceBody('['.repeat(100_000) + ']'.repeat(100_000)),
  'numbers past the double range': replaceBytes(/":\d+(\.\d+)?/g, '":1e999'),
  '__proto__ key': replaceBytes(/^\{/, '{"__proto__":{"id":1},'),
  'oversized body': changeBody((body) => body.toString().padEnd(MEGABYTE + 1)),
};

const FILE_CHANGES = {
  'NUL byte in each word': replaceBytes(/(?<=\n.*[A-Z])(?=[a-z])/g, '\0'),
  'huge numbers': replaceBytes(/(?<=[,">]-?)\d+(?=[,.<])/g, '9'.repeat(30)),
  'year 0': replaceBytes(/\b\d{4}(?=-\d\d-)/g, '0000'),
  'oversized body': changeBody((body) => Buffer.concat([body], 101 * MEGABYTE)),
};

/** Returns, by name, functions that damage the body of a valid HTTP request for `operation`. */
export function getBodyChanges({ requestBody }) {
  if (!requestBody) return {};
  const isJson = 'application/json' in requestBody.content;
  return { ...COMMON_CHANGES, ...(isJson ? JSON_CHANGES : FILE_CHANGES) };
}
