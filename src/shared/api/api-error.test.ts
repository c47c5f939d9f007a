import { createResponseError, isTransientError } from './api-error';

it('keeps the code and the status of an API error body', () => {
  const error = createResponseError(422, { code: 'invalid_input', message: 'title is empty' });

  expect(error).toMatchObject({ status: 422, code: 'invalid_input' });
});

it('treats the 403 page of a captive portal as transient', () => {
  const error = createResponseError(403, '<html>Sign in to Wi-Fi</html>');

  expect(isTransientError(error)).toBe(true);
});
