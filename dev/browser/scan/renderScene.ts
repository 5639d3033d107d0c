import type { CameraScene } from '@dev/fakes/createFakeCamera';

import { SCENE_DRAWINGS, SCENE_WIDTH } from './sceneDrawings';

/** Draws `scene` and returns it as a PNG data URI. */
export async function renderScene(scene: CameraScene): Promise<string> {
  const { height, backgroundColor, textColor, rectangles, texts } = SCENE_DRAWINGS[scene];
  await Promise.all(texts.map(({ font }) => document.fonts.load(font)));
  const canvas = Object.assign(document.createElement('canvas'), { width: SCENE_WIDTH, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('renderScene requires a 2D canvas context');

  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, SCENE_WIDTH, height);
  for (const rectangle of rectangles) {
    context.fillStyle = rectangle.color;
    context.beginPath();
    context.roundRect(rectangle.x, rectangle.y, rectangle.width, rectangle.height, 20);
    context.fill();
  }
  context.fillStyle = textColor;
  for (const { text, font, x, y } of texts) {
    context.font = font;
    context.fillText(text, x, y);
  }
  return canvas.toDataURL();
}
