import { limits } from '@meanwhile/contract';
import { expect, it } from 'vitest';
import { formatFileSize } from './fileSize';
import { i18n } from './i18n';

it('never shows something as nothing', () => {
  expect(formatFileSize(12, i18n.t)).toBe('1 KB');
  expect(formatFileSize(limits.knowledgeBytes, i18n.t)).toBe('20 MB');
});
