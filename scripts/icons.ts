// Draws the phones' icons and launch mark from assets/icon.svg. Run it after changing that file.
import { readFileSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';

const ANDROID = 'android/app/src/main/res/mipmap-xxxhdpi';
const IOS = 'ios/HaircutSalon/Images.xcassets';

const drawing = readFileSync('assets/icon.svg', 'utf8');
// The drawing has the wide margin that Android's adaptive icons are cut from.
const cropped = drawing.replace('viewBox="0 0 108 108"', 'viewBox="14 14 80 80"');
const rounded = cropped.replace('width="108" height="108"', 'x="14" y="14" width="80" height="80" rx="18"');

const draw = (svg: string, size: number): Sharp => sharp(Buffer.from(svg), { density: 1200 }).resize(size);

await draw(drawing, 432).toFile(`${ANDROID}/ic_launcher_foreground.png`);
await draw(rounded, 192).toFile(`${ANDROID}/ic_launcher.png`);
await draw(rounded, 288).toFile(`${IOS}/LaunchMark.imageset/mark.png`);
// The App Store refuses an icon with an alpha channel.
await draw(cropped, 1024).removeAlpha().toFile(`${IOS}/AppIcon.appiconset/icon.png`);
