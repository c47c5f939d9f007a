import { calculateScale, resolveCamera } from './camera';

const FRAME = { width: 592, height: 592, top: 0, bottom: 0 };
const MUNICH = { lat: 48.137, lng: 11.575 };

function fitLongitudes(...longitudes) {
  return resolveCamera({ kind: 'fit', points: longitudes.map((lng) => ({ lat: 0, lng })) }, FRAME);
}

describe('resolveCamera', () => {
  it('fits a quarter of the equator into 512 points at zoom 2', () => {
    expect(fitLongitudes(0, 90)).toEqual({ center: { lat: 0, lng: 45 }, zoom: 2 });
  });

  it('fits points on both sides of the antimeridian', () => {
    expect(fitLongitudes(178, -176).center.lng).toBeCloseTo(-179);
  });

  it('shows a single point at zoom 9', () => {
    expect(fitLongitudes(10).zoom).toBe(9);
  });

  it('limits the zoom for points that are metres apart', () => {
    expect(fitLongitudes(10, 10.00001).zoom).toBe(14);
  });

  it('returns null without points', () => {
    expect(fitLongitudes()).toBeNull();
  });

  it('moves the centre south by half of the bottom inset', () => {
    const camera = { kind: 'center', center: { lat: 0, lng: 0 }, zoom: 8 };

    const { center } = resolveCamera(camera, { ...FRAME, bottom: 256 });

    expect(center.lat).toBeCloseTo(-0.3516, 3);
  });

  it('keeps the current zoom when the camera has none', () => {
    expect(resolveCamera({ kind: 'center', center: MUNICH }, FRAME, 12.5).zoom).toBe(12.5);
  });
});

describe('calculateScale', () => {
  it.each([
    [0, 2000, 26],
    [70, 1000, 38],
  ])(
    'at latitude %d and zoom 10 shows %d m in %d points',
    (lat, expectedDistanceM, expectedWidth) => {
      const { distanceM, width } = calculateScale({ center: { lat, lng: 0 }, zoom: 10 }, 64);

      expect([distanceM, Math.round(width)]).toEqual([expectedDistanceM, expectedWidth]);
    },
  );
});
