import { screen } from '@testing-library/react-native';
import { formatDateWithWeekday } from '../../src/domain/history/dates';
import type { Match } from '../../src/domain/match/schema';
import { createFinishedMatch, launchMatchDetail } from '../helpers/history';
import { advanceTime, pressControl } from '../helpers/launchApp';

const CAPTURE_DELAY_MS = 100;

async function openShareSheet(match: Match = createFinishedMatch()) {
  const services = await launchMatchDetail(match);
  await pressControl('Share');
  return services;
}

async function shareCard() {
  await pressControl('Share card');
  await advanceTime(CAPTURE_DELAY_MS);
}

describe('result card', () => {
  it('is captured at 1080 by 1080 pixels', async () => {
    const { viewCapture } = await openShareSheet();

    await shareCard();

    expect(viewCapture.capturePng.mock.calls[0][1]).toMatchObject({
      widthPx: 1080,
      heightPx: 1080,
    });
  });

  it('is shared under the team names and the date', async () => {
    const { shareSheet } = await openShareSheet();

    await shareCard();

    expect(shareSheet.shareFiles).toHaveBeenCalledWith({
      fileNames: ['Lions v Tigers 2027-01-02.png'],
      mimeType: 'image/png',
      title: 'Lions v Tigers 2027-01-02',
    });
  });

  it('has a valid file name for a team name with path characters', async () => {
    const { shareSheet } = await openShareSheet(createFinishedMatch({ homeName: 'U9/U10: Lions' }));

    await shareCard();

    expect(shareSheet.shareFiles.mock.calls[0][0].fileNames[0]).not.toMatch(/[/:]/);
  });

  it('shows the score and the scorers', async () => {
    await openShareSheet();

    expect(screen.getByTestId('result-card-preview')).toHaveTextContent(
      /LionsRuby 12′ · Ava 52′2Tigers45\+1′1half-time 1–1/,
    );
  });

  it('shows only the date and the teams when the score is left off', async () => {
    await openShareSheet();

    await pressControl(/^Leave the score off/);

    expect(screen.getByTestId('result-card-preview')).toHaveTextContent(
      `Match day${formatDateWithWeekday(createFinishedMatch().playedAt)}LionsvTigersChalkwhistle`,
    );
  });

  it('reports a failed capture and shares nothing', async () => {
    const { viewCapture, shareSheet } = await openShareSheet();
    viewCapture.capturePng.mockRejectedValue(new Error('capturePng failed'));

    await shareCard();

    expect(screen.getByText('Couldn’t share the card. Try again.')).toBeOnTheScreen();
    expect(shareSheet.shareFiles).not.toHaveBeenCalled();
  });
});
