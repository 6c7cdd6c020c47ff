import { phoneMemory } from './phoneMemory';

export const thisPhone = phoneMemory(new URLSearchParams(location.search).get('phone') ?? 'owner');
