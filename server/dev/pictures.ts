import sharp from 'sharp';

const photoOf = (width: number, height: number, shapes: string) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`))
    .jpeg()
    .toBuffer();

/** A till receipt on a table. Its print is bars, since a server may have no fonts. */
export function drawnPhoto(): Promise<Buffer> {
  const bar = (x: number, y: number, width: number, height = 10) =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="3" fill="#55534d"/>`;
  const lines = [150, 110, 170, 90, 130].map(
    (width, row) => bar(120, 220 + row * 40, width) + bar(310, 220 + row * 40, 50),
  );
  return photoOf(
    480,
    640,
    `<rect width="480" height="640" fill="#8a6a4a"/>
    <g transform="rotate(-3 240 320)">
      <rect x="90" y="60" width="300" height="520" fill="#faf7ef"/>
      ${bar(160, 105, 160, 18)}${bar(185, 140, 110)}${lines.join('')}${bar(120, 460, 70, 16)}${bar(270, 460, 90, 16)}
      <path d="M120 185h240M120 430h240" stroke="#55534d" stroke-width="2" stroke-dasharray="8 6"/>
    </g>`,
  );
}

/** A drawn head and shoulders, which only the stand-in matcher takes for a face. */
export const drawnPortrait = (wall: string, shirt: string): Promise<Buffer> =>
  photoOf(
    480,
    480,
    `<rect width="480" height="480" fill="${wall}"/>
    <ellipse cx="240" cy="500" rx="190" ry="150" fill="${shirt}"/>
    <rect x="205" y="290" width="70" height="90" rx="32" fill="#d9a273"/>
    <ellipse cx="240" cy="210" rx="92" ry="112" fill="#e8b688"/>
    <path d="M144 205c-14-150 206-150 192 0c-14-50-40-62-96-62s-82 12-96 62z" fill="#23201f"/>
    <circle cx="205" cy="210" r="8" fill="#23201f"/><circle cx="275" cy="210" r="8" fill="#23201f"/>
    <path d="M212 268q28 20 56 0" stroke="#8c4a35" stroke-width="6" stroke-linecap="round" fill="none"/>`,
  );
