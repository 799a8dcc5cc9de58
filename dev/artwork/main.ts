import type { SkCanvas } from '@shopify/react-native-skia';
import { drawStrokes, drawText, fillRect, writePng } from './canvas';
import { createDayAndNightStrokes } from './dayAndNight';
import { COLOR_PALETTE, drawPixelHeart, MONOCHROME_PALETTE } from './pixelHeart';

const BACKGROUND_COLOR = '#15111F';
const ICON_SIZE = 1024;
const FAVICON_SIZE = 48;

/** Keeps the heart inside the circle, 66/108 of the image wide, that no Android launcher or splash screen crops. */
const ADAPTIVE_CELL_SIZE = 28;

const strokes = createDayAndNightStrokes();

function drawInvitePreview(canvas: SkCanvas): void {
  const picture = { x: 510, y: 91, width: 640, height: 448 };
  const border = 8;
  fillRect(canvas, { ...picture, x: picture.x - border, width: picture.width + 2 * border }, COLOR_PALETTE.V);
  fillRect(canvas, { ...picture, y: picture.y - border, height: picture.height + 2 * border }, COLOR_PALETTE.V);
  drawStrokes(canvas, strokes, picture);

  const textX = 56;
  const titleStyle = { fontName: 'Galmuri11-Bold', fontSize: 96 } as const;
  const endX = drawText(canvas, 'Half', textX, 290, { ...titleStyle, color: COLOR_PALETTE.R });
  drawText(canvas, 'sies', endX, 290, { ...titleStyle, color: COLOR_PALETTE.V });
  const bodyStyle = { fontName: 'Galmuri11', fontSize: 48, color: '#F5EFFF' } as const;
  drawText(canvas, 'One canvas.', textX, 375, bodyStyle);
  drawText(canvas, 'Half each.', textX, 440, bodyStyle);
}

function writeOpaquePng(path: string, width: number, height: number, draw: (canvas: SkCanvas) => void): void {
  writePng(path, width, height, (canvas) => {
    fillRect(canvas, { x: 0, y: 0, width, height }, BACKGROUND_COLOR);
    draw(canvas);
  });
}

writeOpaquePng('assets/icon.png', ICON_SIZE, ICON_SIZE, (canvas) =>
  drawPixelHeart(canvas, ICON_SIZE, 44, COLOR_PALETTE),
);
writePng('assets/favicon.png', FAVICON_SIZE, FAVICON_SIZE, (canvas) =>
  drawPixelHeart(canvas, FAVICON_SIZE, 3, COLOR_PALETTE),
);
writePng('assets/adaptive-icon.png', ICON_SIZE, ICON_SIZE, (canvas) =>
  drawPixelHeart(canvas, ICON_SIZE, ADAPTIVE_CELL_SIZE, COLOR_PALETTE),
);
writePng('assets/monochrome-icon.png', ICON_SIZE, ICON_SIZE, (canvas) =>
  drawPixelHeart(canvas, ICON_SIZE, ADAPTIVE_CELL_SIZE, MONOCHROME_PALETTE),
);
writeOpaquePng('public/invite-preview.png', 1200, 630, drawInvitePreview);

const hero = { x: 0, y: 0, width: 840, height: 588 };
writePng('src/features/account/ui/SignInScreen/hero.png', hero.width, hero.height, (canvas) =>
  drawStrokes(canvas, strokes, hero),
);
