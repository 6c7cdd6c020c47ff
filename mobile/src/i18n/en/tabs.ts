export const tabs = { flow: 'Flow', self: 'Self', messages: 'Messages' };
