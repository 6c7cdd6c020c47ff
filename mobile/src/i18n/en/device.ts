export const device = { chooseDate: 'Choose a date' };
