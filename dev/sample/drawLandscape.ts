/** Sky top, sky middle, horizon and ground colours. */
const PALETTES = [
  ['#2E2F6B', '#D8636B', '#F9B779', '#2B2140'],
  ['#141F5C', '#3B55C4', '#A3A6E8', '#191538'],
  ['#6F93A0', '#B4C3BD', '#E2E0CE', '#35403F'],
  ['#3F8BD0', '#A5D2EC', '#FBE3B0', '#4A3A2C'],
  ['#4A2B5C', '#E8804F', '#FFD58A', '#30202A'],
  ['#0E3B43', '#4F9A94', '#E8E6B5', '#12282B'],
] as const;

function drawRidge(variant: number, baseY: number, color: string, opacity: number): string {
  const points = Array.from({ length: 7 }, (_, index) => {
    const peakHeight = 20 + 70 * Math.abs(Math.sin(variant * 1.7 + index * 1.3 + baseY));
    return `${index * 150},${Math.round(baseY - (index % 2 === 0 ? peakHeight / 4 : peakHeight))}`;
  });
  return `<polygon points="0,600 ${points.join(' ')} 900,600" fill="${color}" opacity="${opacity}"/>`;
}

/** Returns an SVG landscape that stands in for a photo. */
export function drawLandscape(variant: number): string {
  const [skyTop, skyMiddle, horizon, ground] = PALETTES[variant % PALETTES.length] ?? PALETTES[0];
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" viewBox="0 0 900 600">',
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyTop}"/>`,
    `<stop offset=".4" stop-color="${skyMiddle}"/><stop offset=".65" stop-color="${horizon}"/></linearGradient>`,
    '<rect width="900" height="600" fill="url(#sky)"/>',
    `<circle cx="${300 + ((variant * 137) % 320)}" cy="310" r="46" fill="#FFF1CF"/>`,
    drawRidge(variant, 400, ground, 0.55),
    drawRidge(variant, 480, ground, 0.8),
    drawRidge(variant, 570, ground, 1),
    '</svg>',
  ].join('');
}
