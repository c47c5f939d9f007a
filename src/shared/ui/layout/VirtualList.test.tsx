import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './VirtualList';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 50 } } };

jest.useFakeTimers();

function NameList({ names }) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it('ignores a layout event that arrives after its row was removed', () => {
  render(<NameList names={['Mira', 'Jonas']} />);
  const { onLayout } = screen.root.find(
    ({ type, props }) => type === 'View' && props.index === 1,
  ).props;

  screen.rerender(<NameList names={['Mira']} />);

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
