import type { CommitmentInput } from '../libs/common/models';

export const SAMPLE_RULE: CommitmentInput[] = [
  { text: 'Morning offering', frequency: 'daily' },
  { text: 'Phone away at dinner', frequency: 'daily' },
  { text: 'Pray the Rosary', frequency: 'weekly' },
  { text: 'Go to Confession', frequency: 'monthly' },
];

export const DAILY_RULE: CommitmentInput[] = [
  'Morning offering',
  'Phone away at dinner',
  'Pray the Rosary',
  'Examen before bed',
  'Read the day’s Gospel',
].map(text => ({ text, frequency: 'daily' }));

/** Five commitments of 80 characters, the maximum of both limits. */
export const LONGEST_RULE: CommitmentInput[] = [
  {
    text: 'Kneel beside the bed and offer the whole day to God before I look at my messages',
    frequency: 'daily',
  },
  {
    text: 'Leave the phone in the kitchen drawer from when I come home until dinner is over',
    frequency: 'daily',
  },
  {
    text: 'Read one chapter of the Gospel slowly and write down the sentence that struck me',
    frequency: 'daily',
  },
  {
    text: 'Spend half an hour before the Blessed Sacrament on the way home from work Friday',
    frequency: 'weekly',
  },
  {
    text: 'Make a careful examination of conscience and go to Confession on first Saturdays',
    frequency: 'monthly',
  },
];

export const SAMPLE_LINES = [
  'Late again, but I said the offering in the truck.',
  'Apologized first. It cost less than I thought.',
  'Quiet day.',
  'Held my tongue at dinner.',
  'Ten minutes in the church at lunch. Should have done that years ago.',
  'Tired and short with everyone. Start over tomorrow.',
  'Fixed the gate. Prayed a decade while the glue set.',
  'Good news at work, and I remembered to say thank you.',
  'Called my brother. We talked for an hour.',
];

export const SAMPLE_LONG_ENTRIES = [
  {
    title: 'Who is my neighbor',
    body: 'The homily would not leave me alone. I have driven past that house for two years and never once stopped.\n\nThe grass is knee high. I own a mower. It is not more complicated than that.',
  },
  {
    title: 'After Confession',
    body: 'Four months was too long. Next time I go before I have a reason to.\n\nI sat in the car for a while afterward with the radio off. I had forgotten what it is like to owe nothing.',
  },
  {
    title: 'What the budget showed',
    body: 'I wrote down every dollar for a month. Most of what I call necessary is habit.\n\nGiving came last and got what was left. Next month it goes on the first line.',
  },
];
