import { splitLinks } from './split-links';

describe('splitLinks', () => {
  it('leaves trailing punctuation out of a link', () => {
    expect(splitLinks('See example.com/menu.')).toEqual([
      { text: 'See ' },
      { text: 'example.com/menu', url: 'https://example.com/menu' },
      { text: '.' },
    ]);
  });

  it('links an email address', () => {
    expect(splitLinks('hut@example.com')).toEqual([
      { text: 'hut@example.com', url: 'mailto:hut@example.com' },
    ]);
  });

  it.each(['file:///notes.txt', 'javascript:alert(1)', 'It costs 4.50'])(
    'keeps %s as text',
    (text) => {
      expect(splitLinks(text)).toEqual([{ text }]);
    },
  );
});
