import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

/** Renders a square SVG that has a `viewBox` and no size of its own. */
export function renderSvg(svg: string, sizePx: number): Sharp {
  const size = `width="${sizePx}" height="${sizePx}"`;
  return sharp(Buffer.from(svg.replace('<svg ', `<svg ${size} `)));
}

export async function writePalettePng(
  image: Sharp,
  path: string,
): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await image.png({ palette: true, quality: 90, dither: 0 }).toFile(path);
}
