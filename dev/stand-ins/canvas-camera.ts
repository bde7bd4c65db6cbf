import type { Camera } from '@/services/services';

import { createObservable } from './observable';

const WIDTH = 1200;
const HEIGHT = 900;

const PREPARED_DOSE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
  <rect width="1200" height="900" fill="#d9c7ae" />
  <rect x="90" y="130" width="1020" height="640" rx="70" fill="#eef1f4" />
  <g transform="rotate(-12 600 400)" font-family="sans-serif" font-weight="bold">
    <rect x="165" y="396" width="90" height="6" fill="#9aa3ad" />
    <rect x="240" y="365" width="290" height="70" rx="18" fill="#cfe3ee" />
    <rect x="500" y="345" width="440" height="110" rx="30" fill="#27407c" />
    <rect x="935" y="360" width="90" height="80" rx="18" fill="#f08a3c" />
    <rect x="790" y="365" width="110" height="70" rx="12" fill="#fff" />
    <text x="845" y="419" font-size="54" text-anchor="middle">8</text>
    <text x="540" y="413" font-size="36" fill="#fff">Test photo</text>
  </g>
  <circle cx="820" cy="620" r="105" fill="#dce5ec" />
  <circle cx="788" cy="605" r="36" fill="#fff" />
  <circle cx="856" cy="645" r="28" fill="#f3b99a" />
</svg>`;

async function drawPreparedDose(): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(PREPARED_DOSE_SVG)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

export const isCameraAllowed = createObservable(true);

/** Yields a real JPEG of a drawn insulin pen. */
export const canvasCamera: Camera = {
  async capturePhoto() {
    if (!isCameraAllowed.get()) return { kind: 'denied' };
    const dataUri = await drawPreparedDose();
    const formPart = await (await fetch(dataUri)).blob();
    return { kind: 'captured', photo: { dataUri, formPart, discard() {} } };
  },
};
