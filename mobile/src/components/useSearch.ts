import { limits } from '@meanwhile/contract';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const PAUSE_MS = 250;

interface Search {
  /** Follows the field once typing pauses. */
  query: string;
  field: { value: string; maxLength: number; onChangeText(text: string): void };
}

export function useSearch(): Search {
  const [value, onChangeText] = useState('');
  const [query] = useDebounce(value.trim(), PAUSE_MS);
  return { query, field: { value, onChangeText, maxLength: limits.searchLength } };
}
