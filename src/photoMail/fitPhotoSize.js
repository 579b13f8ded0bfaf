const MAX_EDGE_PX = 1600;

/** Scales a size down to at most 1600 px on its long edge. It never enlarges. */
export function fitPhotoSize({ width, height }) {
  const scale = Math.min(1, MAX_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
