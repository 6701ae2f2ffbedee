import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Other people's data stays in a folder beside the project. */
export const referencePath = (name: string) =>
  fileURLToPath(new URL(`../../../../shared/reference/${name}`, import.meta.url));

export const readReference = (name: string) =>
  JSON.parse(readFileSync(referencePath(name), 'utf8'));

export const realRides = () =>
  readdirSync(referencePath('rides'))
    .filter((file) => file.endsWith('.json'))
    .map((file) => ({ name: file.replace('.json', ''), ...readReference(`rides/${file}`) }));
