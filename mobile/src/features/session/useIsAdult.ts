import { ageOn, limits } from '@meanwhile/contract';
import { useToday } from '../onboarding/useToday';
import { useMe } from './useMe';

export function useIsAdult(): boolean {
  return ageOn(useToday(), useMe().birthDate) >= limits.adultAge;
}
