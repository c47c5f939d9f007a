import { parseCodeInput } from './code-input';

it.each([
  { text: '48', previousCode: '4', expectedCode: '48' },
  { text: '4', previousCode: '48', expectedCode: '4' },
  { text: '4829137', previousCode: '482913', expectedCode: '482913' },
  { text: ' 482 913\n', previousCode: '', expectedCode: '482913' },
  {
    text: 'Your code is 482913. Enter it within 10 minutes.',
    previousCode: '',
    expectedCode: '482913',
  },
  { text: '77482913', previousCode: '77', expectedCode: '482913' },
  { text: '482913', previousCode: '48', expectedCode: '482913' },
  { text: '٤٨٢٩١٣', previousCode: '', expectedCode: '482913' },
])('reads $text after $previousCode as $expectedCode', ({ text, previousCode, expectedCode }) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
