import type { Post } from '@meanwhile/contract';
import { useAppSelector } from '../../app/hooks';
import { selectPost } from './state/posts';

export function usePost(id: string | undefined): Post | undefined {
  return useAppSelector((state) => (id ? selectPost(state, id) : undefined));
}
