// Redraws the icons, launch screens and click: npx tsx dev/artwork/index.ts
import {launchChromium} from '../chromium';
import {writeAndroidArtwork} from './android';
import {writeClick} from './click';
import {writeIosArtwork} from './ios';

async function writeArtwork() {
  writeClick();
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await writeAndroidArtwork(page);
    await writeIosArtwork(page);
  } finally {
    await browser.close();
  }
}

writeArtwork();
