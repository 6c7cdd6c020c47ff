/**
 * Whole years between two `YYYY-MM-DD` dates. They are compared as text, so no time zone can move
 * a birthday. In a common year, someone born on 29 February turns a year older on 1 March.
 */
export function ageOn(today: string, birthDate: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
