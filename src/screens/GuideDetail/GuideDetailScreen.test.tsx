import { act, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../test/builders';
import { renderGuide } from '../../../test/guideSteps';
import { getButton, getTab } from '../../../test/queries';
import { renderApp } from '../../../test/renderApp';
import { TodayScreen } from '../Today/TodayScreen';

describe('content', () => {
  it('shows the group and the reading minutes', async () => {
    await renderGuide('Confession');

    expect(
      screen.getByText(/^Prayer & Sacraments · \d min$/),
    ).toBeOnTheScreen();
  });

  it('omits the emergency banner outside the safety guides', async () => {
    await renderGuide('Household budget');

    expect(screen.queryByText(/^In an emergency call/)).toBeNull();
  });

  it('numbers the steps', async () => {
    await renderGuide('The examen');

    expect(screen.getAllByRole('listitem')[1]).toHaveTextContent(
      /^2Ask for light\. /,
    );
  });

  it.each([
    'What the Church requires',
    'What the Church recommends',
    'Our advice',
  ])('labels a section "%s"', async label => {
    await renderGuide('Confession');

    expect(screen.getAllByText(label)[0]).toBeOnTheScreen();
  });

  it('shows the attribution of a prayer', async () => {
    await renderGuide('The examen');

    expect(screen.getByText('Baltimore Catechism (1885)')).toBeOnTheScreen();
  });

  it('puts today’s mysteries first and marks only them', async () => {
    await renderGuide('The Rosary', { date: '2025-07-17' });

    const texts = screen.getAllByText(
      /^(The \w+ Mysteries|Today’s mysteries|How to pray it)$/,
    );
    expect(texts.map(text => text.props.children)).toEqual([
      'The Luminous Mysteries',
      'Today’s mysteries',
      'How to pray it',
      'The Joyful Mysteries',
      'The Sorrowful Mysteries',
      'The Glorious Mysteries',
    ]);
  });

  it.each([
    ['Confession', /lay aid, not an official catechism/],
    ['Household budget', /not financial, tax or legal advice/],
    ['After you lose your temper', /not counseling or medical advice/],
    [
      'The first three minutes',
      /not medical advice.*certified first aid and CPR/,
    ],
  ])('ends "%s" with its disclaimer', async (title, expectedText) => {
    await renderGuide(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('table of contents', () => {
  it('lists only the sections of the life stage', async () => {
    const { user } = await renderGuide('The examen', {
      data: { profile: buildProfile({ lifeStage: 'husband' }) },
    });

    await user.press(getButton('Contents'));

    expect(getButton(/^For a /)).toHaveAccessibleName('For a husband');
  });
});

describe('route', () => {
  async function renderRoute(guideId: string, lifeStage: string) {
    const app = await renderApp({
      data: { profile: buildProfile({ lifeStage }) },
    });
    const { navigation } = screen.UNSAFE_getByType(TodayScreen).props;
    await act(async () => navigation.navigate('GuideDetail', { guideId }));
    return app;
  }

  it('opens from the link under today’s action', async () => {
    const date = '2025-07-28';
    const { user } = await renderApp({
      date,
      data: {
        dayRecords: [{ date, actionId: 'ordinary-134', actionDone: false }],
      },
    });

    await user.press(getButton('Guide: The first three minutes'));

    expect(
      screen.getByRole('heading', { name: 'The first three minutes' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['praying-with-your-wife', 'youngMan'],
    ['teaching-children-to-pray', 'youngMan'],
    ['teaching-children-to-pray', 'husband'],
    ['unknown-guide', 'father'],
  ])('refuses guideId %s for life stage %s', async (guideId, lifeStage) => {
    await renderRoute(guideId, lifeStage);

    expect(screen.getByRole('heading')).toHaveTextContent(
      'This guide isn’t available',
    );
  });

  it('leads from a refused guide to the list', async () => {
    const { user } = await renderRoute('teaching-children-to-pray', 'husband');

    await user.press(getButton('See your guides'));

    expect(getTab('Guides')).toBeSelected();
  });
});
