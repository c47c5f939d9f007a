import { ImageManipulator } from 'expo-image-manipulator';

import { mediaEncoder } from './media-encoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxEdgePx: 2000, quality: 0.8 };

function createImageRef(size) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/output.jpg', ...size }));
  return { ...size, saveAsync, release: jest.fn() };
}

/** Mocks a context whose consecutive renders yield `images`. */
function mockContext(...images) {
  const context = {
    renderAsync: async () => images.shift(),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it('saves a small image as a JPEG without enlarging it', async () => {
  const image = createImageRef({ width: 800, height: 600 });
  const context = mockContext(image);

  await mediaEncoder.encodeJpeg('file:///cache/photo.heic', OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it.each([
  [{ width: 4000, height: 3000 }, { width: 2000 }],
  [{ width: 3000, height: 4000 }, { height: 2000 }],
])('scales %j down along its long edge', async (size, expectedResize) => {
  const resizedSize = { width: size.width / 2, height: size.height / 2 };
  const context = mockContext(createImageRef(size), createImageRef(resizedSize));

  const result = await mediaEncoder.encodeJpeg('file:///cache/photo.heic', OPTIONS);

  expect(context.resize).toHaveBeenCalledWith(expectedResize);
  expect(result).toMatchObject(resizedSize);
});

it('releases the native objects when saving fails', async () => {
  const image = createImageRef({ width: 800, height: 600 });
  const context = mockContext(image);
  image.saveAsync.mockRejectedValue(new Error('write failed'));

  await expect(mediaEncoder.encodeJpeg('file:///cache/photo.heic', OPTIONS)).rejects.toThrow();

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});
