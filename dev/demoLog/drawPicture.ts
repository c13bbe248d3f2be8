const SKIES = {
  dawn: { top: '#7fa6d6', horizon: '#ffe3c2', sun: '#fff6dd', hill: '#6d7f9e', sea: '#4f7399', sunX: 330, sunY: 440 },
  day: { top: '#3f93dc', horizon: '#d5eefb', sun: '#ffffff', hill: '#5d8a63', sea: '#16799c', sunX: 880, sunY: 170 },
  dusk: { top: '#33356e', horizon: '#ff9d5c', sun: '#ffe2a3', hill: '#3c2c4d', sea: '#2a2a55', sunX: 760, sunY: 470 },
} as const;

export type SkyName = keyof typeof SKIES;

function createSvgUri(skyName: SkyName): string {
  const { top, horizon, sun, hill, sea, sunX, sunY } = SKIES[skyName];
  const reflections = Array.from({ length: 9 }, (_, index) => {
    const width = 90 + index * 16 + (index % 3) * 34;
    const opacity = 0.6 - index * 0.055;
    return `<rect x="${sunX - width / 2}" y="${578 + index * 30}" width="${width}" height="6" rx="3" fill="${sun}" opacity="${opacity}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 1200 900">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <linearGradient id="sea" x2="0" y2="1"><stop stop-color="${horizon}"/><stop offset="0.45" stop-color="${sea}"/></linearGradient>
    <rect width="1200" height="560" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="${sunY}" r="52" fill="${sun}"/>
    <path d="M640 560Q860 500 980 440T1200 420V560Z" fill="${hill}" opacity="0.6"/>
    <path d="M0 430Q130 390 240 480T560 560H0Z" fill="${hill}"/>
    <rect y="560" width="1200" height="340" fill="url(#sea)"/>
    ${reflections.join('')}
    <path d="M410 668H690L664 706H446ZM500 668l22-20h92l12 20Z" fill="#14202e"/>
    <path d="M530 650V350M530 356L412 668M530 356L688 668M530 626H650M416 672L366 730" stroke="#14202e" stroke-width="4" fill="none"/>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Resolves to the JPEG data URI of a yacht at anchor. An SVG would not decode after a restore, which keeps no MIME type. */
export async function drawPicture(skyName: SkyName): Promise<string> {
  const image = new Image();
  image.src = createSvgUri(skyName);
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height });
  canvas.getContext('2d', { willReadFrequently: true })!.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}
