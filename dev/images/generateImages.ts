// Regenerates the launcher icons, the splash logo and the map pins. Run it after
// a change to logo.svg, the pin colours in the theme, or the categories.
import { generateAppIcons } from './appIcons';
import { generateMapPins } from './mapPins';

async function generateImages(): Promise<void> {
  await generateAppIcons();
  await generateMapPins();
}

generateImages();
