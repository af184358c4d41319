import { screen } from '@testing-library/react-native';
import { createFinishedMatch, getRowTitles, openHistory } from '../helpers/history';
import { DECEMBER_MATCH, TACTICS } from '../helpers/historyRecords';
import { enterText, launchApp, pressControl, resizeWindow } from '../helpers/launchApp';

describe('search', () => {
  async function searchTactics(query: string) {
    await launchApp({ tactics: TACTICS, matches: [DECEMBER_MATCH] });
    await openHistory('Tactics');
    await enterText('Search tactics', query);
  }

  it('filters tactics by name', async () => {
    await searchTactics('PRESSAO');

    expect(getRowTitles('tactic-row')).toEqual(['Pressão alta']);
  });

  it('filters matches by team', async () => {
    await launchApp({ matches: [DECEMBER_MATCH, createFinishedMatch()] });
    await openHistory('Matches');

    await enterText('Search teams', 'rov');

    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Rovers']);
  });

  it('ignores a late layout event of a row that the query removed', async () => {
    await searchTactics('');
    const { onLayout } = screen.getAllByTestId('history-cell')[1].props;

    await enterText('Search tactics', 'corner');

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 96 } } })).not.toThrow();
  });

  it('says when nothing is found', async () => {
    await searchTactics('throw-in');

    expect(screen.getByText('No tactics found')).toBeOnTheScreen();
  });

  it.each(['Show all', 'Clear search'])('lists every tactic again after "%s"', async label => {
    await searchTactics('throw-in');

    await pressControl(label);

    expect(getRowTitles('tactic-row')).toHaveLength(2);
  });

  it('does not carry a query over to the other segment', async () => {
    await searchTactics('corner');

    await pressControl('Matches');

    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Rovers']);
  });

  it('clears the query for a new tactic, so that it is listed on return', async () => {
    await searchTactics('throw-in');

    await pressControl('New tactic');
    await pressControl('Back');

    expect(getRowTitles('tactic-row')).toHaveLength(2);
  });

  it('keeps the query through a rotation', async () => {
    await searchTactics('corner');

    await resizeWindow(844, 390);

    expect(getRowTitles('tactic-row')).toEqual(['Corner A']);
  });
});
