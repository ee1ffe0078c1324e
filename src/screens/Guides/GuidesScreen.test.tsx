import { screen } from '@testing-library/react-native';
import { emitAppState } from '../../../test/appState';
import { buildProfile } from '../../../test/builders';
import { getButton } from '../../../test/queries';
import { renderApp } from '../../../test/renderApp';

function listTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(text => text.props.children);
}

it('lists each guide under its group', async () => {
  await renderApp({ initialTab: 'Guides' });

  expect(listTexts(/ & |^Confession$|^Smoke alarms$/)).toEqual([
    'Prayer & Sacraments',
    'Confession',
    'Household & Safety',
    'Smoke alarms',
  ]);
});

it.each([
  ['youngMan', []],
  ['husband', ['Praying with your wife']],
  ['father', ['Praying with your wife', 'Teaching your children to pray']],
])(
  'lists the family guides of life stage %s',
  async (lifeStage, expectedTitles) => {
    await renderApp({
      initialTab: 'Guides',
      data: { profile: buildProfile({ lifeStage }) },
    });

    expect(listTexts(/wife|children/)).toEqual(expectedTitles);
  },
);

it('names the mysteries of the weekday in the Rosary row', async () => {
  await renderApp({ initialTab: 'Guides', date: '2025-07-16' });

  expect(
    getButton('The Rosary, Today: the Glorious Mysteries'),
  ).toBeOnTheScreen();
});

it('updates the mysteries when the date changes', async () => {
  const { clock } = await renderApp({
    initialTab: 'Guides',
    date: '2025-07-16',
  });

  clock.setDate('2025-07-17');
  await emitAppState('active');

  expect(screen.getByText('Today: the Luminous Mysteries')).toBeOnTheScreen();
});
