/** Gives a number between two others. */
export type Chance = (low: number, high: number) => number;

/** The same seed always draws the same picture. */
export function chanceFrom(seed: number): Chance {
  let draws = seed * 1000;
  return (low, high) => {
    const fraction = Math.abs(Math.sin(++draws * 12.9898) * 43758.5453) % 1;
    return Math.round((low + (high - low) * fraction) * 100) / 100;
  };
}

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join("");
}

export function stars(chance: Chance): string {
  return repeat(130, () => {
    const y = chance(0, 560);
    const opacity = chance(0.3, 1) * (1 - y / 560);
    return `<circle cx="${chance(0, 1200)}" cy="${y}" r="${chance(0.8, 2.6)}" fill="#fff" opacity="${opacity}"/>`;
  });
}

export function clouds(chance: Chance): string {
  return repeat(
    22,
    () =>
      `<ellipse cx="${chance(0, 1200)}" cy="${chance(380, 900)}" rx="${chance(160, 400)}" ry="${chance(8, 30)}" fill="url(#cloud)"/>`,
  );
}

export function birds(chance: Chance, ink: string): string {
  return repeat(
    5,
    (n) =>
      `<path d="M-20-5Q-8-11 0 0Q8-12 21-7Q8-6 0 5Q-8-6-20-5Z" fill="${ink}" opacity="0.7" transform="translate(${200 + n * 58} ${chance(520, 630) - n * 12}) rotate(${chance(-18, 12)}) scale(${chance(0.55, 1.1)})"/>`,
  );
}

export function ridge(
  chance: Chance,
  y: number,
  height: number,
  color: string,
  opacity: number,
): string {
  const waves = [1, 2.3, 5.1, 11.7].map((speed) => ({ speed, phase: chance(0, 7) }));
  const rise = (x: number): number =>
    waves.reduce(
      (sum, { speed, phase }) => sum + Math.sin((x / 190) * speed + phase) / speed ** 1.2,
      0,
    );
  const edge = repeat(151, (n) => `L${n * 8} ${(y - (rise(n * 8) * height) / 2).toFixed(1)}`);
  return `<path d="M0 1500${edge}V1500Z" fill="${color}" opacity="${opacity}"/>`;
}

export function glitter(chance: Chance, x: number, horizon: number, color: string): string {
  return repeat(150, (n) => {
    const depth = (n / 150) ** 1.6;
    const spread = 150 + depth * 130;
    return `<ellipse cx="${x + chance(-spread, spread)}" cy="${horizon + 3 + depth * 460}" rx="${chance(16, 80)}" ry="${1 + depth * 2.5}" fill="${color}" opacity="${chance(0.25, 0.75) * (1 - depth * 0.85)}"/>`;
  });
}

export function grass(chance: Chance, x: number, y: number, ink: string): string {
  return repeat(170, () => {
    const offset = chance(-420, 420);
    const [lean, height] = [chance(-12, 16), chance(14, 44)];
    return `<path d="M${x + offset} ${y + offset ** 2 / 2100}q0 ${-height / 2} ${lean} ${-height}q${3 - lean} ${height / 2} ${4 - lean} ${height + 14}Z" fill="${ink}"/>`;
  });
}

/** They leave a clearing around `x`. */
export function pines(chance: Chance, x: number, ink: string): string {
  return repeat(22, (n) => {
    const at = n * 57 + chance(-16, 16);
    const distance = Math.abs(at - x);
    if (distance < 270) return "";
    const top = 1090 - distance * chance(0.4, 0.75);
    return repeat(18, (tier) => {
      const half = 9 + tier * 5.2 + chance(-3, 3);
      return `<path d="M${at} ${top + tier * 25}q${half * 0.3} 42 ${half} 60l${-half}-9l${-half} 9q${half * 0.7}-18 ${half}-60Z" fill="${ink}"/>`;
    });
  });
}

/** The towers grow taller away from `x`. */
export function skyline(
  chance: Chance,
  x: number,
  horizon: number,
  wall: string,
  lamp: string,
): string {
  return repeat(34, (n) => {
    const [left, width] = [n * 36 - 10, chance(34, 58)];
    const height = 16 + Math.abs(left - x) * chance(0.12, 0.5);
    const windows = repeat(
      Math.floor(height / 16),
      () =>
        `<rect x="${left + 6 + Math.floor(chance(0, 3)) * 9}" y="${horizon - height + 8 + Math.floor(chance(0, height / 14 - 1)) * 14}" width="4" height="6" fill="${lamp}" opacity="0.7"/>`,
    );
    return `<rect x="${left}" y="${horizon - height}" width="${width}" height="${height}" fill="${wall}" opacity="${chance(0.55, 0.95)}"/>${windows}`;
  });
}
