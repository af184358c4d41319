import { fireEvent, screen } from '@testing-library/react-native';
import { createTacticFixture } from '../fixtures/records';
import { launchApp, pressControl, pressTestId, relaunchApp } from '../helpers/launchApp';
import { createTacticWithSteps, launchTacticDetail, waitForCaptures } from '../helpers/tactic';

const HIDDEN = { includeHiddenElements: true };

async function pressImageAction(name) {
  await pressControl(name);
  await waitForCaptures();
}

describe('export', () => {
  it('acceptance check 10: with permission, a PNG of the board is added to Photos', async () => {
    const { photoLibrary, fileStorage } = await launchTacticDetail();

    await pressImageAction('Export to Photos');

    expect(photoLibrary.savePng.mock.calls).toEqual([['Corner A.png']]);
    expect(fileStorage.files.get('Corner A.png')).toBe('PNG 1080x1746');
    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
  });

  it('acceptance check 11: without permission, the settings message is shown', async () => {
    const { photoLibrary } = await launchTacticDetail();
    photoLibrary.savePng.mockResolvedValue('denied');

    await pressImageAction('Export to Photos');

    expect(screen.getByText('Allow Photos access in Settings to export')).toBeOnTheScreen();
  });

  it('links to the system settings after a denial', async () => {
    const { photoLibrary } = await launchTacticDetail();
    photoLibrary.savePng.mockResolvedValue('denied');
    await pressImageAction('Export to Photos');

    await pressControl('Open Settings');

    expect(photoLibrary.openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['photoLibrary', 'savePng'],
    ['viewCapture', 'capturePng'],
  ])('shows an error if %s.%s fails', async (serviceName, methodName) => {
    const services = await launchTacticDetail();
    services[serviceName][methodName].mockRejectedValue(new Error(`${methodName} failed`));

    await pressImageAction('Export to Photos');

    expect(screen.getByTestId('toast')).toHaveTextContent(/^Couldn’t export to Photos/);
  });

  it('exports once for a double tap', async () => {
    const { photoLibrary } = await launchTacticDetail();

    fireEvent.press(screen.getByLabelText('Export to Photos'));
    await pressImageAction('Export to Photos');

    expect(photoLibrary.savePng).toHaveBeenCalledTimes(1);
  });

  it('exports 7 steps as 2 images', async () => {
    const { photoLibrary } = await launchTacticDetail(createTacticWithSteps(7));

    await pressImageAction('Export to Photos');

    expect(photoLibrary.savePng.mock.calls).toEqual([
      ['Corner A 1 of 2.png'],
      ['Corner A 2 of 2.png'],
    ]);
  });

  it('numbers the steps of a storyboard and explains its line types', async () => {
    await launchTacticDetail(createTacticWithSteps(2));

    await pressControl('Export to Photos');

    const texts = screen.getAllByText(/^(Step \d|Pass|Run|Dribble|Shot)$/, HIDDEN);
    expect(texts.map(text => text.children.join(''))).toEqual(['Step 1', 'Step 2', 'Run']);
  });
});

describe('share', () => {
  it('hands the PNG to the share sheet under a safe file name', async () => {
    const { shareSheet } = await launchTacticDetail(
      createTacticFixture({ name: 'U9/U10: corner' }),
    );

    await pressImageAction('Share');

    expect(shareSheet.shareFiles.mock.calls).toEqual([
      [{ fileNames: ['U9 U10 corner.png'], mimeType: 'image/png', title: 'U9/U10: corner' }],
    ]);
  });

  it('hands the tactic to the share sheet as a file', async () => {
    const { shareSheet } = await launchTacticDetail();

    await pressControl('Share as file');

    expect(shareSheet.shareFiles.mock.calls).toMatchObject([[{ mimeType: 'application/json' }]]);
  });

  it('shows an error if the share sheet fails', async () => {
    const { shareSheet } = await launchTacticDetail();
    shareSheet.shareFiles.mockRejectedValue(new Error('shareFiles failed'));

    await pressImageAction('Share');

    expect(screen.getByText('Couldn’t share the picture. Try again.')).toBeOnTheScreen();
  });
});

describe('thumbnails', () => {
  async function showHistory() {
    await pressTestId('open-history');
    await waitForCaptures();
  }

  it('shows the placeholder pitch if the capture fails', async () => {
    const { viewCapture } = await launchApp({ tactics: [createTacticFixture()] });
    viewCapture.capturePng.mockRejectedValue(new Error('capturePng failed'));

    await showHistory();

    expect(screen.getByTestId('tactic-thumbnail-placeholder')).toBeOnTheScreen();
  });

  it('regenerates a file that the system purged', async () => {
    const services = await launchTacticDetail();
    services.fileStorage.files.clear();

    await relaunchApp(services);
    await showHistory();

    expect(screen.getByTestId('tactic-thumbnail')).toBeOnTheScreen();
  });

  it('regenerates a file that does not load', async () => {
    const { viewCapture } = await launchApp({ tactics: [createTacticFixture()] });
    await showHistory();

    fireEvent(screen.getByTestId('tactic-thumbnail'), 'error');
    await waitForCaptures();

    expect(viewCapture.capturePng).toHaveBeenCalledTimes(2);
  });

  it('captures nothing at launch', async () => {
    const { viewCapture } = await launchApp({ tactics: [createTacticFixture()] });

    await waitForCaptures();

    expect(viewCapture.capturePng).not.toHaveBeenCalled();
  });
});
