import { expect, test } from 'vitest';
import { linkTo, readLink } from './links';

const id = '7d1c9a52-3f0e-4b6a-9c1d-2e8f5a4b7c60';

test.each(['posts', 'people'] as const)('a link to %s is read back', (kind) => {
  expect(readLink(linkTo(kind, id))).toEqual({ kind, id });
  expect(readLink(` ${linkTo(kind, id).toUpperCase()}/?from=mail `)).toEqual({ kind, id });
});

test.each(['', 'meanwhile://posts/12', `meanwhile://gifts/${id}`, `elsewhere://posts/${id}`])(
  '“%s” leads nowhere',
  (url) => {
    expect(readLink(url)).toBeUndefined();
  },
);
