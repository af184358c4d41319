import { createBoard } from '../createBoard';
import { addStep } from '../editSteps';
import {
  addItem,
  DEFAULT_ZONE,
  moveZoneHandle,
  parseNoteText,
  removeItem,
  setNoteText,
} from '../items';
import { movePiece } from '../pieces';
import { getSteps } from '../steps';

const BOARD = createBoard('4-4-2');

describe('in one step', () => {
  const [zone] = addItem(BOARD, 0, DEFAULT_ZONE).items;

  it('adds an item in the visible half', () => {
    const board = addItem({ ...BOARD, pitchView: 'attacking-half' }, 0, { kind: 'cone' });

    expect(board.items).toEqual([{ id: 'i1', kind: 'cone', x: 0.75, y: 0.5 }]);
  });

  it('keeps the opposite corner of a resized zone', () => {
    const resizedZone = moveZoneHandle(zone, { x: 0.9, y: 0.9 }, 'full');

    expect(resizedZone.x - resizedZone.sizeX / 2).toBeCloseTo(0.405);
    expect(resizedZone).toMatchObject({ sizeX: 0.495, sizeY: 0.547 });
  });

  it('limits a zone to the pitch', () => {
    expect(moveZoneHandle(zone, { x: 3, y: 3 }, 'full')).toMatchObject({ sizeX: 0.595 });
  });

  it('keeps a zone at least 8 m long', () => {
    expect(moveZoneHandle(zone, { x: 0, y: 0 }, 'full')).toMatchObject({ sizeX: 0.0762 });
  });

  it('clamps a note whose text becomes longer', () => {
    const board = addItem(BOARD, 0, { kind: 'note', text: 'Go' });
    const movedBoard = movePiece(board, 0, 'i1', { x: 0.5, y: 0 });

    const editedBoard = setNoteText(movedBoard, 0, movedBoard.items[0], 'Attack the near post');

    expect(editedBoard.items[0].y).toBeCloseTo(0.129, 2);
  });

  it('rejects an empty note', () => {
    expect(parseNoteText(' \n').error).toBe('Enter some text');
  });
});

describe('in the second of three steps', () => {
  const threeStepBoard = addStep(addStep(BOARD));
  const NOTE = { kind: 'note', text: 'Press' };

  function listItemCounts(board) {
    return getSteps(board).map(step => step.items.length);
  }

  function listNoteTexts(board) {
    return getSteps(board).map(step => step.items[0]?.text);
  }

  it.each([
    [{ kind: 'cone' }, [1, 1, 1]],
    [NOTE, [0, 1, 1]],
    [DEFAULT_ZONE, [0, 1, 1]],
  ])('adding %j gives the item counts %j', (content, expectedCounts) => {
    expect(listItemCounts(addItem(threeStepBoard, 1, content))).toEqual(expectedCounts);
  });

  it.each([
    [{ kind: 'cone' }, [0, 0, 0]],
    [NOTE, [1, 0, 0]],
    [DEFAULT_ZONE, [1, 0, 0]],
  ])('removing %j gives the item counts %j', (content, expectedCounts) => {
    const board = addItem(threeStepBoard, 0, content);

    expect(listItemCounts(removeItem(board, 1, board.items[0]))).toEqual(expectedCounts);
  });

  it('changes the text of a note from that step on', () => {
    const board = addItem(threeStepBoard, 0, NOTE);

    expect(listNoteTexts(setNoteText(board, 1, board.items[0], 'Drop'))).toEqual([
      'Press',
      'Drop',
      'Drop',
    ]);
  });

  describe('with a note that has another text in the third step', () => {
    const notedBoard = addItem(threeStepBoard, 0, NOTE);
    const [note] = notedBoard.items;
    const board = setNoteText(notedBoard, 2, note, 'Shoot');

    it('keeps that text when the note is edited', () => {
      expect(listNoteTexts(setNoteText(board, 1, note, 'Drop'))).toEqual([
        'Press',
        'Drop',
        'Shoot',
      ]);
    });

    it('keeps that text when the note is removed', () => {
      expect(listNoteTexts(removeItem(board, 1, note))).toEqual(['Press', undefined, 'Shoot']);
    });
  });
});
