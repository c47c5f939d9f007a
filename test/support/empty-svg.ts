import { createElement } from 'react';

export function EmptySvg(props) {
  return createElement('Svg', props, null);
}
