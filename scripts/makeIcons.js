// Draws every Android and iOS icon from assets/icon.svg. Run it after changing
// that file, and commit the results.
import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/WasteOps/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const CANVAS = 1024;

const icon = await readFile('assets/icon.svg', 'utf8');

const styled = (svg, css) =>
  svg.replace('</svg>', `<style>${css}</style></svg>`);

/** Shows `share` of the canvas around its centre; above 1 adds a margin. */
const framed = (svg, share) => {
  const side = CANVAS * share;
  const corner = (CANVAS - side) / 2;
  const viewBox = [corner, corner, side, side].join(' ');
  return svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`);
};

const rounded = icon.replace('id="ground"', 'id="ground" rx="224"');
const mark = styled(icon, '#ground { display: none }');
const silhouette = styled(
  mark,
  '#tick-colour { display: none } #badge { fill: #fff }',
);

const save = async (file, svg, size, { opaque = false } = {}) => {
  await mkdir(dirname(file), { recursive: true });
  const image = sharp(Buffer.from(svg)).resize(size, size);
  await (opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(file);
};

for (const [density, scale] of Object.entries(DENSITIES)) {
  const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
  await save(`${launcher}.png`, framed(rounded, 1.1), 48 * scale);
  // A launcher shows the middle 72 of an adaptive icon's 108 points.
  await save(`${launcher}_foreground.png`, framed(mark, 1.6), 108 * scale);
  await save(
    `${launcher}_monochrome.png`,
    framed(silhouette, 1.6),
    108 * scale,
  );
  await save(
    `${ANDROID}/drawable-${density}/ic_notification.png`,
    framed(silhouette, 0.68),
    24 * scale,
  );
}

// The App Store refuses an icon with an alpha channel.
await save(`${IOS}/WasteOps.appiconset/icon.png`, icon, 1024, { opaque: true });
for (const scale of [2, 3]) {
  await save(
    `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
    mark,
    160 * scale,
  );
}
