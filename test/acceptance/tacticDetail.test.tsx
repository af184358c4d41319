import { fireEvent, screen } from '@testing-library/react-native';
import { createTacticFixture } from '../fixtures/records';
import { createArrowThrough, createPlayerAt, createStepFixture } from '../fixtures/steps';
import { getRowTitles } from '../helpers/history';
import {
  advanceTime,
  enterText,
  launchApp,
  pressControl,
  pressTestId,
  relaunchApp,
} from '../helpers/launchApp';

const HIDDEN = { includeHiddenElements: true };

function createTacticWithSteps(stepCount) {
  const [firstStep, ...laterSteps] = Array.from({ length: stepCount }, (_, index) =>
    createStepFixture({
      tokens: [createPlayerAt('player', [10 + 5 * index, 30])],
      strokes: index === 0 ? [createArrowThrough('run', [10, 30], [15, 30])] : [],
    }),
  );
  return createTacticFixture({ ...firstStep, laterSteps });
}

async function launchTacticDetail(tactic = createTacticFixture()) {
  const services = await launchApp({ tactics: [tactic] });
  await pressTestId('open-history');
  // The thumbnail is generated first, so that it takes no part in the test.
  await waitForCaptures();
  await pressTestId('tactic-row');
  return services;
}

/** Each capture needs a render and two frames. */
async function waitForCaptures() {
  for (let index = 0; index < 6; index++) {
    await advanceTime(100);
  }
}

async function pressImageAction(name) {
  await pressControl(name);
  await waitForCaptures();
}

describe('preview', () => {
  it('describes the tactic beneath its name', async () => {
    await launchTacticDetail({ ...createTacticWithSteps(3), teamSize: 7, pitchView: 'own-half' });

    expect(screen.getByText(/^7 a side · Half pitch · 3 steps · changed /)).toBeOnTheScreen();
  });

  it('has no Play button for a tactic in which nothing moves', async () => {
    await launchTacticDetail();

    expect(screen.queryByTestId('step-play')).toBeNull();
  });

  it('shows the selected step', async () => {
    await launchTacticDetail(createTacticWithSteps(3));

    await pressControl('Step 2');

    expect(screen.getByLabelText('Step 2 of 3 with 1 player and 0 lines')).toBeOnTheScreen();
  });

  it('plays to the last step', async () => {
    await launchTacticDetail(createTacticWithSteps(3));

    await pressControl('Play');
    await advanceTime(1600);
    await advanceTime(1600);

    expect(screen.getByLabelText('Step 3')).toBeChecked();
  });
});

describe('rename', () => {
  async function renameTactic(name) {
    await pressControl('Rename');
    await enterText('Name', name);
    await pressControl('Save');
  }

  it('stores the trimmed name', async () => {
    const { store } = await launchTacticDetail();

    await renameTactic('  Corner B ');

    expect(store.readRecord('tactic:tactic-1').name).toBe('Corner B');
  });

  it('keeps updatedAt if the name is unchanged', async () => {
    const { store } = await launchTacticDetail();

    await renameTactic('Corner A');

    expect(store.readRecord('tactic:tactic-1').updatedAt).toBe('2027-01-02T10:00:00.000Z');
  });

  it.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
  ])('rejects "%s" with "%s"', async (name, expectedError) => {
    await launchTacticDetail();

    await renameTactic(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('asks before it discards a typed name', async () => {
    await launchTacticDetail();
    await pressControl('Rename');
    await enterText('Name', 'Corner B');

    await pressTestId('sheet-close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('does not show "Saved" if the write fails', async () => {
    const { store } = await launchTacticDetail();
    store.isWriteFailing = true;

    await renameTactic('Corner B');

    expect(screen.queryByText('Saved')).toBeNull();
  });
});

describe('duplicate', () => {
  it('opens the copy', async () => {
    await launchTacticDetail();

    await pressControl('Duplicate');

    expect(screen.getByRole('heading', { name: 'Corner A copy' })).toBeOnTheScreen();
  });

  it('lists both the copy and the original', async () => {
    await launchTacticDetail();

    await pressControl('Duplicate');
    await pressControl('Back');

    expect(getRowTitles('tactic-row').sort()).toEqual(['Corner A', 'Corner A copy']);
  });

  it('gives the copy a thumbnail file of its own', async () => {
    const { fileStorage } = await launchTacticDetail();

    await pressControl('Duplicate');
    await waitForCaptures();

    expect(fileStorage.files.size).toBe(2);
  });
});

describe('delete', () => {
  it('removes the record and its thumbnail file', async () => {
    const { store, fileStorage } = await launchTacticDetail();

    await pressControl('Delete');
    await pressTestId('dialog-confirm');

    expect([store.readRecords('tactic:'), fileStorage.files.size]).toEqual([[], 0]);
  });

  it('returns to History', async () => {
    await launchTacticDetail();

    await pressControl('Delete');
    await pressTestId('dialog-confirm');

    expect(screen.getByText('No saved tactics yet')).toBeOnTheScreen();
  });

  it('keeps the tactic on cancel', async () => {
    const { store } = await launchTacticDetail();

    await pressControl('Delete');
    await pressTestId('dialog-cancel');

    expect(store.readRecords('tactic:')).toHaveLength(1);
  });
});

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
