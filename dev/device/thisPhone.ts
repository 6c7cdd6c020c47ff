import { phoneMemory } from './phoneMemory';

export const phoneName = new URLSearchParams(location.search).get('phone') ?? 'owner';
export const thisPhone = phoneMemory(phoneName);
