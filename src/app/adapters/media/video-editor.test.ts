import { getFrameAt, trim } from 'react-native-video-trim';

import { videoEditor } from './video-editor';

const mockContentsByUri = new Map();

jest.mock('react-native-video-trim', () => ({ getFrameAt: jest.fn(), trim: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ uri, base64: async () => mockContentsByUri.get(uri), delete() {} })),
}));
jest.mock('./media-encoder', () => ({ mediaEncoder: { encodeJpeg: async (uri) => ({ uri }) } }));

it.each(['/data/files/clip.mp4', 'file:///data/files/clip.mp4'])(
  'trims precisely, and returns the output %s as a URI',
  async (outputPath) => {
    trim.mockResolvedValue({ outputPath });

    const uri = await videoEditor.trimVideo('file:///a.mov', { startMs: 1000, endMs: 4000 });

    expect(uri).toBe('file:///data/files/clip.mp4');
    expect(trim).toHaveBeenCalledWith('file:///a.mov', {
      startTime: 1000,
      endTime: 4000,
      outputExt: 'mp4',
      enablePreciseTrimming: true,
      speed: 1.001,
    });
  },
);

it('returns distinct frames although the library writes them all to one file', async () => {
  getFrameAt.mockImplementation(async (_uri, { time }) => {
    mockContentsByUri.set('file:///cache/frame.jpg', `frame at ${time}`);
    return { outputPath: '/cache/frame.jpg' };
  });

  const frames = await Promise.all(
    [0, 500].map((timeMs) => videoEditor.extractFrame('file:///a.mov', timeMs, {})),
  );

  expect(frames.map(({ base64 }) => base64)).toEqual(['frame at 0', 'frame at 500']);
});
