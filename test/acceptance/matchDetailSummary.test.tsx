import { screen, within } from '@testing-library/react-native';
import { createLineupFixture, createSubstitutionFixture } from '../fixtures/lineup';
import { createFinishedMatch, launchMatchDetail } from '../helpers/history';

function getSummary() {
  return within(screen.getByTestId('match-summary'));
}

describe('summary', () => {
  it.each(['2–1', 'half-time 1–1', 'Ruby 12′', 'Ava 52′', '45+1′', '92:14', 'Finished'])(
    'shows "%s"',
    async expectedText => {
      await launchMatchDetail(createFinishedMatch());

      expect(getSummary().getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('gives each team its own row if a name is too long to fit beside the score', async () => {
    await launchMatchDetail(createFinishedMatch({ awayName: 'Wolverhampton Wanderers' }));

    expect(screen.getByTestId('match-summary')).toHaveTextContent(
      /Lions2Ruby 12′ · Ava 52′Wolverhampton Wanderers145\+1′/,
    );
  });

  it('shows the shoot-out result', async () => {
    const shootOutKicks = [{ team: 'home' as const, isScored: true }];
    await launchMatchDetail(createFinishedMatch({ half: 'ET', shootOutKicks }));

    expect(getSummary().getByText('after extra time, 1–0 on penalties')).toBeOnTheScreen();
  });
});

describe('minutes played', () => {
  it('lists every player of the line-up', async () => {
    const lineup = createLineupFixture({
      substitutions: [createSubstitutionFixture(60, 'ruby', 'ava')],
    });
    await launchMatchDetail(createFinishedMatch({ lineup }));

    expect(screen.getByLabelText(/Ava.*32 minutes/)).toBeOnTheScreen();
  });

  it('is left out of a match without a line-up', async () => {
    await launchMatchDetail(createFinishedMatch());

    expect(screen.queryByText('Minutes played')).toBeNull();
  });
});
