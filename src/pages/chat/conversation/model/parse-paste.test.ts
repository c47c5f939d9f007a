import { formatClipboardText } from './list-draft';
import { findInsertion, parsePastedList } from './parse-paste';

const listTexts = (list) => list.items.map((item) => item.text);

describe('parsePastedList', () => {
  it.each([
    ['plain lines', 'Lunch?\nPizza\nSushi'],
    ['CRLF', 'Lunch?\r\nPizza\r\nSushi\r\n'],
    ['blank lines and indentation', '\n Lunch?\n\n\tPizza\n \nSushi '],
    ['dashes and asterisks', 'Lunch?\n- Pizza\n* Sushi\n-'],
    ['word processor bullets', 'Lunch?\n•\tPizza\u2028•\u2060  \u2060Sushi'],
    ['numbers', 'Lunch?\n1. Pizza\n2. Sushi'],
    ['numbers without a space', 'Lunch?\n1.Pizza\n2.Sushi'],
    ['numbers with parentheses', 'Lunch?\n1)Pizza\n(2) Sushi'],
    ['repeated Markdown numbers', 'Lunch?\n1. Pizza\n1. Sushi'],
    ['letters', 'Lunch?\na) Pizza\nB. Sushi'],
    ['a numbered question', '1. Lunch?\n2. Pizza\n3. Sushi'],
  ])('reads a poll with %s', (_name, text) => {
    expect(parsePastedList(text)).toEqual({
      kind: 'poll',
      title: 'Lunch?',
      items: [{ text: 'Pizza' }, { text: 'Sushi' }],
    });
  });

  it.each([
    [['15. Jan', '16. Jan']],
    [['1. May', '2. May']],
    [['1.5 km', '2.5 km']],
    [['-5 degrees', '+5 degrees']],
    [['1', '2']],
    [['J. Smith', 'P. Jones']],
  ])('keeps the options %j whole', (options) => {
    expect(listTexts(parsePastedList(['Which?', ...options].join('\n')))).toEqual(options);
  });

  it.each([
    ['dashes', '- [ ] Tent\n- [ ] Stove'],
    ['CRLF and a blank line', '- [ ] Tent\r\n\r\n- [ ] Stove\r\n- [ ] '],
    ['other bullets', '* [ ] Tent\n-[]Stove'],
    ['numbers', '1. [ ] Tent\n2. [ ] Stove'],
    ['a line without a box', '☐ Tent\nStove'],
  ])('reads a checklist with %s', (_name, text) => {
    expect(parsePastedList(text)).toMatchObject({
      kind: 'checklist',
      title: '',
      items: [{ text: 'Tent' }, { text: 'Stove' }],
    });
  });

  it('reads the title and the ticks of a copied checklist', () => {
    const items = [{ text: 'Tent', doneBy: 'user-1' }, { text: 'Stove' }];
    const text = formatClipboardText({ kind: 'checklist', body: 'Kit', payload: { items } });

    expect(parsePastedList(text)).toEqual({
      kind: 'checklist',
      title: 'Kit',
      items: [
        { text: 'Tent', isDone: true },
        { text: 'Stove', isDone: false },
      ],
    });
  });

  it.each([
    ['no text', ''],
    ['one line', 'Hello'],
    ['two lines', 'Lunch?\nPizza'],
    ['a line of 201 characters', `Dear all\n${'a'.repeat(201)}\nMira`],
  ])('returns undefined for %s', (_name, text) => {
    expect(parsePastedList(text)).toBeUndefined();
  });
});

describe('findInsertion', () => {
  it.each([
    ['a paste into an empty field', '', 'a\nb', 'a\nb', ''],
    ['a paste in the middle', 'xy', 'xa\nby', 'a\nb', 'xy'],
    ['a paste before text with the same start', 'We', 'Who?\nA\nBWe', 'Who?\nA\nB', 'We'],
    ['a typed line break', 'a\nb\n', 'a\nb\n\n', '\n', 'a\nb\n'],
    ['a deletion', 'a\nb\ncd', 'a\nb\nc', '', 'a\nb\nc'],
  ])('finds %s', (_name, previousText, nextText, insertedText, remainingText) => {
    expect(findInsertion(previousText, nextText)).toEqual({ insertedText, remainingText });
  });
});
