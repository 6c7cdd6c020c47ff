import { writeFile } from 'node:fs/promises';
import { apiPage, apiPagePath } from './apiPage';

await writeFile(apiPagePath, await apiPage());
