import { limits } from '@meanwhile/contract';
import { useRef, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { useDebounce } from 'use-debounce';

const PAUSE_MS = 250;

interface Search {
  /** Follows the field once typing pauses. */
  query: string;
  field: {
    ref: Ref<TextInput>;
    value: string;
    maxLength: number;
    onChangeText(text: string): void;
  };
  /** Empties the field and puts the cursor in it. */
  restart(): void;
}

export function useSearch(): Search {
  const ref = useRef<TextInput>(null);
  const [value, onChangeText] = useState('');
  const [query] = useDebounce(value.trim(), PAUSE_MS);

  function restart(): void {
    onChangeText('');
    ref.current?.focus();
  }

  return { query, restart, field: { ref, value, onChangeText, maxLength: limits.searchLength } };
}
