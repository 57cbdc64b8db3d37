export const SKYLINE = { width: 390, height: 130 } as const;

function minaret(x: number, height: number): string {
  const top = SKYLINE.height - height;
  const balconies = [0.32, 0.56].map((down) => `M${x - 7.5} ${top + height * down}h15v4h-15z`);
  return `M${x - 5} 130L${x - 4} ${top + 24}L${x} ${top}L${x + 4} ${top + 24}L${x + 5} 130z${balconies.join('')}`;
}

function dome(x: number, radius: number): string {
  const top = SKYLINE.height - radius * 2.1;
  const side = (sign: number): string[] => [
    `${x + sign * radius * 1.45} ${top + radius * 0.6}`,
    `${x + sign * radius * 0.3} ${top + radius * 0.45}`,
  ];
  const finial = `M${x - 0.8} ${top - radius / 4}h1.6V${top + 3}h-1.6z`;
  return `M${x - radius} 130C${side(-1).join(' ')} ${x} ${top}C${side(1).reverse().join(' ')} ${x + radius} 130z${finial}`;
}

export const SKYLINE_PATH = [
  minaret(40, 118),
  minaret(95, 84),
  dome(135, 17),
  dome(195, 37),
  dome(255, 17),
  minaret(295, 84),
  minaret(350, 118),
].join('');
