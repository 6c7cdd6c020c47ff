export const tabs = { self: 'Self', messages: 'Messages' };
