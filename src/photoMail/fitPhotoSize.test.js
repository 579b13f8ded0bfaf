import { fitPhotoSize } from "./fitPhotoSize";

it.each([
  [3024, 4032, 1200, 1600],
  [4032, 3024, 1600, 1200],
  [3000, 3000, 1600, 1600],
  [1601, 900, 1600, 899],
  [1600, 1200, 1600, 1200],
  [640, 480, 640, 480],
  [20_000, 4, 1600, 1],
])(
  "fits %i × %i to %i × %i",
  (width, height, expectedWidth, expectedHeight) => {
    expect(fitPhotoSize({ width, height })).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  },
);
