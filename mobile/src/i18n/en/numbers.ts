export const numbers = { thousands: '{{amount, number}}K', millions: '{{amount, number}}M' };
