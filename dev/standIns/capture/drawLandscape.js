const WIDTH = 1600;
const HEIGHT = 1200;
const HORIZON = 470;

export const LANDSCAPE_SIZE = { width: WIDTH, height: HEIGHT };

/** Returns random(min, max), a Park-Miller generator, so that a seed always gives one scene. */
const createRandom = seed => {
  let state = (seed + 1) * 104729;
  return (min, max) => {
    state = (state * 48271) % 2147483647;
    return min + (state / 2147483647) * (max - min);
  };
};

const fillGradient = (context, top, bottom, colors) => {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  context.fillStyle = gradient;
  context.fillRect(0, top, WIDTH, bottom - top);
};

const fillEllipse = (context, color, x, y, radiusX, radiusY = radiusX) => {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
};

const drawSky = (context, random) => {
  fillGradient(context, 0, HORIZON, ['#5B93CC', '#A5C6E2', '#E3EAE8']);
  for (let cloudIndex = 0; cloudIndex < 8; cloudIndex += 1) {
    const [x, y] = [random(0, WIDTH), random(40, 340)];
    for (let index = 0; index < 50; index += 1) {
      const center = [x + random(-170, 170), y + random(-22, 22)];
      fillEllipse(context, '#FFFFFF0F', ...center, random(40, 120), 18);
    }
  }
};

const drawTreeLine = (context, random) => {
  for (let index = 0; index < 5; index += 1) {
    const radii = [random(350, 700), random(50, 110)];
    fillEllipse(context, '#93A9B0', random(0, WIDTH), HORIZON + 20, ...radii);
  }
  for (let x = 0; x < WIDTH; x += random(14, 48)) {
    const height = random(20, 50) + Math.max(0, random(-120, 70));
    for (let index = 0; index < height * 2; index += 1) {
      const color = `hsl(${random(85, 115)} 22% ${random(20, 36)}%)`;
      const rise = random(0, height);
      const spread = 6 + 4 * Math.sqrt(height - rise);
      const center = [x + random(-spread, spread), HORIZON - rise];
      fillEllipse(context, color, ...center, random(3, 8));
    }
  }
};

/** Draws the marsh from the horizon forward, with a channel that winds through it. */
const drawMarsh = (context, random) => {
  const [hue, phase] = [random(52, 82), random(0, 6)];
  fillGradient(context, HORIZON, HEIGHT, [`hsl(${hue} 32% 52%)`, '#2E3A1C']);
  for (let y = HORIZON; y < HEIGHT + 120; y += 4) {
    const scale = (y - HORIZON) / (HEIGHT - HORIZON) + 0.03;
    const channelX = WIDTH / 2 + 300 * Math.sin(phase + 7 * Math.sqrt(scale));
    const halfWidth = 20 + 340 * scale;
    const water = `hsl(205 30% ${80 - 34 * scale + random(-2, 2)}%)`;
    fillEllipse(context, water, channelX, y, halfWidth + 20, 5);
    for (let x = 0; x < WIDTH; x += random(3, 14 + 44 * scale)) {
      if (Math.abs(x - channelX) > halfWidth) {
        const height = random(60, 230) * scale;
        const lightness = random(26, 62) - 10 * scale;
        context.strokeStyle = `hsl(${hue + random(-16, 20)} 36% ${lightness}%)`;
        context.lineWidth = 1 + 3.5 * scale;
        context.beginPath();
        context.moveTo(x, y);
        const tipX = x + random(-0.3, 0.45) * height;
        context.quadraticCurveTo(x, y - 0.7 * height, tipX, y - height);
        context.stroke();
      }
    }
  }
};

/** Draws a marsh on a canvas of LANDSCAPE_SIZE. Each whole-number seed gives a different one. */
export const drawLandscape = (canvas, seed) => {
  const context = canvas.getContext('2d');
  const random = createRandom(seed);
  drawSky(context, random);
  drawTreeLine(context, random);
  drawMarsh(context, random);
};
