export const gifts = {
  open: 'Send a gift',
  yours: 'Gifts received',
  shop: {
    choices: 'Gifts',
    choice: '{{name}}, {{cost, number}} credits',
    cost: '{{cost, number}}',
    to: 'To {{name}}',
    share: 'They earn {{percent}}%',
    choose: 'Choose a gift',
    send: 'Send for {{cost, number}} credits',
    offline: 'You’re offline. You can send gifts when you’re back.',
  },
  sent: '{{gift}} sent to {{name}}',
  received: '{{gift}} from {{name}}',
  worth: '{{cost, number}} credits',
  forTheir: {
    post: 'For their post',
    moment: 'For their Moment',
    story: 'For their story',
    agent: 'For their Digital Self',
  },
  forYour: {
    post: 'A gift for your post',
    moment: 'A gift for your Moment',
    story: 'A gift for your story',
    agent: 'A gift for your Digital Self',
  },
};
