import {
  AlphaType,
  ColorType,
  createPicture,
  FilterMode,
  MipmapMode,
  Skia,
  SkiaPictureView,
  type SkPicture,
} from '@shopify/react-native-skia';
import {useMemo, type ReactElement} from 'react';
import type {Achievement} from '../../../domain/catalog';
import {BYTES_PER_PIXEL, STAGE_SIZE} from './PixelBuffer';
import {renderCrossFadeFrame, renderUnlockFrame} from './renderUnlockFrame';

interface UnlockCanvasProps {
  achievement: Achievement;
  timeMs: number;
  isMotionReduced: boolean;
  /** The width and height in points, a multiple of `STAGE_SIZE`. */
  size: number;
}

function createFramePicture(bytes: Uint8Array, size: number): SkPicture {
  const image = Skia.Image.MakeImage(
    {
      width: STAGE_SIZE,
      height: STAGE_SIZE,
      alphaType: AlphaType.Premul,
      colorType: ColorType.RGBA_8888,
    },
    Skia.Data.fromBytes(bytes),
    STAGE_SIZE * BYTES_PER_PIXEL,
  )!;
  const picture = createPicture(canvas => {
    canvas.scale(size / STAGE_SIZE, size / STAGE_SIZE);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None);
  });
  // The picture keeps its own reference to the image.
  image.dispose();
  return picture;
}

/** The only module that imports Skia. With inline requires, it is evaluated at the first unlock. */
export function UnlockCanvas({
  achievement,
  timeMs,
  isMotionReduced,
  size,
}: UnlockCanvasProps): ReactElement {
  const picture = useMemo(() => {
    const render = isMotionReduced ? renderCrossFadeFrame : renderUnlockFrame;
    return createFramePicture(render(achievement, timeMs), size);
  }, [achievement, timeMs, isMotionReduced, size]);
  return (
    <SkiaPictureView picture={picture} style={{width: size, height: size}} />
  );
}
