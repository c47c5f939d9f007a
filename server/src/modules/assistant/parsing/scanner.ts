/** Replaces each character of a consumed phrase, so that the indexes of the others do not change. */
export const MASK = '|';

/** Text from which each parsing step consumes its phrases, so that no later step misreads them. */
export interface Scanner {
  readonly text: string;
  /** Consumes the first match of `expression`. */
  consume(expression: RegExp): RegExpExecArray | null;
  /** Consumes every match of `expression`, which must be global. */
  consumeAll(expression: RegExp): RegExpExecArray[];
  consumeRange(start: number, end: number): void;
  /** Replaces the matches of `expression`. This invalidates the indexes of earlier matches. */
  rewrite(expression: RegExp, replacer: (phrase: string, ...groups: string[]) => string): void;
}

export function createScanner(input: string): Scanner {
  let text = input
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/→|➡|[-=]*>+/g, ' to ')
    .replace(/\bw\/(?= |my|the|\d)/gi, 'with ')
    .replace(/[\r\n]+|\p{Extended_Pictographic}|\p{Variation_Selector}/gu, ' ; ')
    .replace(/(?<!\w)@|@(?=\d)/g, ' at ')
    .replace(/\b(\d\d?)\.-(\d\d?)\.(?= [a-z])/gi, '$1-$2')
    .replace(/\s+/g, ' ');

  function consumeRange(start: number, end: number): void {
    text = text.slice(0, start) + MASK.repeat(end - start) + text.slice(end);
  }

  return {
    get text() {
      return text;
    },
    consume(expression) {
      const match = expression.exec(text);
      if (match) consumeRange(match.index, match.index + match[0].length);
      return match;
    },
    consumeAll(expression) {
      const matches = [...text.matchAll(expression)];
      for (const match of matches) consumeRange(match.index, match.index + match[0].length);
      return matches;
    },
    consumeRange,
    rewrite(expression, replacer) {
      text = text.replace(expression, replacer);
    },
  };
}
