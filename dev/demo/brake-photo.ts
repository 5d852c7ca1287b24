import sharp from 'sharp';

type Colour = [red: number, green: number, blue: number];

const WIDTH = 800;
const HEIGHT = 600;
const SHADOW: Colour = [28, 30, 34];
const CALIPER: Colour = [150, 44, 36];
const RUST: Colour = [126, 80, 50];
const HUB: Colour = [84, 86, 92];
const STUD: Colour = [205, 207, 212];
const SCORE_RADII = [168, 191, 199, 226];

function isOnStud(radius: number, angle: number): boolean {
  const spacing = (2 * Math.PI) / 5;
  const offAngle = angle - Math.round(angle / spacing) * spacing;
  return Math.hypot(radius * Math.cos(offAngle) - 78, radius * Math.sin(offAngle)) < 13;
}

/** Turned steel: fine rings, and two bright sectors where it catches the light. */
function steel(radius: number, angle: number): Colour {
  const grey = 158 + 42 * Math.cos(2 * angle - 1.6) + 6 * Math.sin(radius * 1.3);
  return [grey, grey + 2, grey + 7];
}

function colourAt(radius: number, angle: number): Colour {
  if (radius > 155 && radius < 288 && Math.abs(angle + 0.35) < 0.5) return CALIPER;
  if (radius > 262 || radius < 38) return SHADOW;
  if (radius < 118) return isOnStud(radius, angle) ? STUD : HUB;
  const isScored = SCORE_RADII.some((score) => Math.abs(radius - score) < 2);
  return isScored || radius < 132 || radius > 252 ? RUST : steel(radius, angle);
}

/** A scored brake disc. It is drawn by the pixel because the server turns off sharp's SVG reader. */
export function drawBrakePhoto(): Promise<Buffer> {
  const pixels = new Uint8Array(WIDTH * HEIGHT * 3);
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel++) {
    const x = (pixel % WIDTH) - WIDTH / 2;
    const y = Math.floor(pixel / WIDTH) - HEIGHT / 2;
    pixels.set(colourAt(Math.hypot(x, y), Math.atan2(y, x)), pixel * 3);
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .blur(0.9)
    .jpeg()
    .toBuffer();
}
