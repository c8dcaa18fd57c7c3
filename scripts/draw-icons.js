// Draws the app icon and the splash mark into assets/. Run it again after changing the drawing.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const ASSETS = new URL('../assets/', import.meta.url);

/** A crescent inside the neon ring of a radius, with one person on it. */
const drawing = ({ ground, scale }) => `
<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
  <linearGradient id="neon" x2="1" y2="1">
    <stop stop-color="#7C3AED"/><stop offset=".5" stop-color="#DB2777"/><stop offset="1" stop-color="#06B6D4"/>
  </linearGradient>
  <mask id="crescent"><circle r="215" fill="#fff"/><circle cx="108" cy="-88" r="178"/></mask>
  <rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
  <g transform="scale(${scale})">
    <circle r="350" fill="none" stroke="url(#neon)" stroke-width="36"/>
    <circle r="215" fill="#fff" mask="url(#crescent)"/>
    <circle cx="271" cy="-221" r="56" fill="#22D3EE"/>
  </g>
</svg>`;

const save = (picture, name) => picture.png({ compressionLevel: 9 }).toFile(fileURLToPath(new URL(name, ASSETS)));

await mkdir(ASSETS, { recursive: true });
// Apple refuses an icon with transparency, and Android crops its foreground to the middle two thirds.
await save(sharp(Buffer.from(drawing({ ground: '#080814', scale: 1 }))).removeAlpha(), 'icon.png');
await save(sharp(Buffer.from(drawing({ ground: 'none', scale: 0.7 }))), 'mark.png');
