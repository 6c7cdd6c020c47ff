import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { button } from './chat';
import type { Phone } from './fixtures';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const dusk = `<svg xmlns="http://www.w3.org/2000/svg" width="1500" height="1000" viewBox="0 0 150 100">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#3B3486"/><stop offset=".6" stop-color="#E8728C"/><stop offset="1" stop-color="#FFC58A"/>
  </linearGradient>
  <linearGradient id="lake" x2="0" y2="1"><stop stop-color="#D9808F"/><stop offset="1" stop-color="#282A6B"/></linearGradient>
  <path d="M0 0h150v66H0z" fill="url(#sky)"/><circle cx="92" cy="50" r="11" fill="#FFF0C9"/>
  <path d="M0 52l24-20 20 17 14-9 32 22 30-18 30 14v8H0z" fill="#7A4A8C"/>
  <path d="M0 44l18 12 14-4 30 14H0zm104 22l30-17 16 7v10z" fill="#41307A"/>
  <path d="M0 66h150v34H0z" fill="url(#lake)"/>
  <path d="M80 71h24M84 76h16M88 81h8" stroke="#FFF0C9" stroke-linecap="round" opacity=".7"/>
</svg>`;

export async function photo(): Promise<ChosenFile> {
  const buffer = await sharp(Buffer.from(dusk)).jpeg().toBuffer();
  return { name: 'dusk.jpg', mimeType: 'image/jpeg', buffer };
}

export async function clip(): Promise<ChosenFile> {
  const file = path.join(import.meta.dirname, 'files/lake.mp4');
  return { name: 'clip.mp4', mimeType: 'video/mp4', buffer: await readFile(file) };
}

export const priceList: ChosenFile = {
  name: 'Spring price list.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('piece,price\nmug,24\nbowl,32\n'),
};

export const sheetRow = (phone: Phone, title: string) =>
  phone.getByRole('dialog').getByRole('button', { name: new RegExp(`^${title}`) });

export async function attach(phone: Phone, source: string, ...files: ChosenFile[]): Promise<void> {
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Attach').click();
  await sheetRow(phone, source).click();
  await (await chooser).setFiles(files);
}
