import type { Audience } from '@meanwhile/contract';
import type { Handle } from './cast';

interface Note {
  title: string;
  text: string;
  audience?: Audience;
}

export const notes: Partial<Record<Handle, Note[]>> = {
  maya: [
    {
      title: 'Birthday supper',
      text: 'My birthday supper is on the last Friday of the month, 8 pm, on the roof above Inês’s café. No presents, please.',
      audience: 'close_friends',
    },
    {
      title: 'Seconds sale',
      text: 'The seconds sale is on the first Sunday of the month. Followers get a 20% discount with the word “wobbly”.',
      audience: 'followers',
    },
    {
      title: 'Teen clay club',
      text: 'Teen clay club is for ages 13 to 17, on Wednesdays at 4:30 pm. A parent or guardian signs you up.',
    },
    {
      title: 'Caring for your pottery',
      text: 'All glazed pieces are safe in the dishwasher and the microwave. Keep them off the hob.',
    },
    {
      title: 'Prices and shipping',
      text: 'Mugs cost £24, bowls £30 and teapots £68. Shipping is £5 within the UK and takes three to five days.',
    },
    {
      title: 'Finding the studio',
      text: 'The studio’s address is 14 Dock Street, behind the blue door. Parking is free in the yard, and the entrance has no steps.',
    },
    { title: 'Opening hours', text: 'The studio is open every day from 10 am and closes at 6 pm.' },
    {
      title: 'Saturday classes',
      text: 'The wheel class is on every Saturday at 10 am at the Dock Street studio. A class costs £35 and lasts two hours. Just bring an apron, as clay is included. Beginners, friends and family are welcome to come too.',
    },
  ],
  kofi: [
    {
      title: 'Flat loaves',
      text: 'A flat sourdough loaf has usually proofed too long. Shape the dough once it has risen by half.',
    },
    {
      title: 'Feeding a starter',
      text: 'Feed a starter once a day with equal weights of flour and water. In the fridge, once a week is enough.',
    },
    {
      title: 'Bread at the bakery',
      text: 'The bakery on Mill Lane is open from 7 am to 2 pm, and closed on Mondays. The daily breads are sourdough, rye and sweet butter bread, at £4 a loaf.',
    },
  ],
  yuna: [
    {
      title: 'Beginner sunrise hike',
      text: 'The Heron Lake loop is best for beginners: 5 km, gentle, about 90 minutes. Start an hour before sunrise. Park at the boathouse.',
    },
    {
      title: 'What to pack',
      text: 'Pack a head torch, a litre of water, gloves and one more layer than you think.',
    },
  ],
  omar: [
    {
      title: 'Oud lessons',
      text: 'Lessons are on Tuesday and Thursday evenings, and cost £30 for 45 minutes. Beginners can borrow an oud.',
    },
    {
      title: 'Daily practice',
      text: 'Practise ten minutes a day: three of open strings, four of one scale, three of a tune you love.',
    },
  ],
  ines: [
    {
      title: 'Café hours',
      text: 'Café Andorinha is open from 8 am to 5 pm every day. Dogs are welcome.',
    },
  ],
};
