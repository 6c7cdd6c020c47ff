export const tabs = { flow: 'Flow', moments: 'Moments', self: 'Self', messages: 'Messages' };
