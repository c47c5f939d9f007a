import { render, screen } from '@testing-library/react-native';

import { Cover } from './Cover';
import { Illustration } from './Illustration';

jest.unmock('react-native-svg');

const countNativePaths = () => screen.root.findAllByType('RNSVGPath').length;

it.each(['trek', 'roadTrip', 'workshop', 'family', 'other'])('draws the %s cover', (type) => {
  render(<Cover type={type} seed="event-1" />);

  expect(countNativePaths()).toBeGreaterThan(0);
});

it.each([
  'album',
  'call',
  'chat',
  'error',
  'events',
  'expenses',
  'expiredInvite',
  'map',
  'offline',
  'people',
  'search',
  'settled',
  'verification',
])('draws the %s illustration', (name) => {
  render(<Illustration name={name} />);

  expect(countNativePaths()).toBeGreaterThan(0);
});
