import { captureRef } from 'react-native-view-shot';

import { nativeViewCaptureAdapters } from './view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each(['/cache/view.png', 'file:///cache/view.png'])(
  'returns a file URI for %s',
  async (location) => {
    captureRef.mockResolvedValue(location);

    expect(await nativeViewCaptureAdapters.captureView({ current: null })).toBe(
      'file:///cache/view.png',
    );
  },
);
