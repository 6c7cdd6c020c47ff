import { z } from 'zod';

const PREFIX = 'meanwhile://';

interface Link {
  kind: 'posts' | 'people';
  id: string;
}

const link = z.object({ kind: z.enum(['posts', 'people']), id: z.uuid() });

export function linkTo(kind: Link['kind'], id: string): string {
  return `${PREFIX}${kind}/${id}`;
}

export function readLink(url: string): Link | undefined {
  const address = url.trim().toLowerCase();
  if (!address.startsWith(PREFIX)) return undefined;
  const [kind, id] = address.slice(PREFIX.length).split(/[/?#]/);
  return link.safeParse({ kind, id }).data;
}
