import { MemoryStore } from '../../../test/fakes/MemoryStore';
import { createWriteQueue } from '../writeQueue';

function createQueue() {
  const store = new MemoryStore();
  const queue = createWriteQueue(store);
  const events: string[] = [];
  queue.subscribe(event => events.push(event));
  return { store, queue, events };
}

/** Makes the next Store.set take 100 ms, so that a later call could complete before it. */
function delayNextWrite(store: MemoryStore) {
  jest.spyOn(store, 'set').mockImplementationOnce(async entries => {
    await new Promise(resolve => setTimeout(resolve, 100));
    return store.set(entries);
  });
}

beforeEach(() => jest.useFakeTimers());

describe('write order', () => {
  it('stores the later value when the earlier write is slower', async () => {
    const { store, queue } = createQueue();
    delayNextWrite(store);
    queue.write('key', 'first');
    await jest.advanceTimersByTimeAsync(1);

    queue.write('key', 'second');
    await jest.advanceTimersByTimeAsync(200);

    expect(store.entries.get('key')).toBe('second');
  });

  it('removes a key after its slower write has finished', async () => {
    const { store, queue } = createQueue();
    delayNextWrite(store);
    queue.write('key', 'value');
    await jest.advanceTimersByTimeAsync(1);

    queue.remove('key');
    await jest.advanceTimersByTimeAsync(200);

    expect(store.entries.has('key')).toBe(false);
  });

  it('does not run a removal that follows a failed write', async () => {
    const { store, queue } = createQueue();
    store.entries.set('original', 'value');
    jest.spyOn(store, 'set').mockRejectedValueOnce(new Error('Disk full'));

    queue.write('copy', 'value');
    await queue.remove('original');

    expect(store.entries.get('original')).toBe('value');
  });

  it('cancels the pending write of a removed key', async () => {
    const { store, queue } = createQueue();
    queue.write('key', 'value', { isDebounced: true });

    queue.remove('key');
    await jest.advanceTimersByTimeAsync(1000);

    expect(store.writtenBatches).toEqual([]);
  });

  it('stores the writes of one tick in one transaction', async () => {
    const { store, queue } = createQueue();

    queue.write('first', '1');
    await queue.write('second', '2');

    expect(store.writtenBatches).toEqual([{ first: '1', second: '2' }]);
  });

  it('splits 250 writes into batches of at most 100', async () => {
    const { store, queue } = createQueue();

    await Promise.all(Array.from({ length: 250 }, (_, index) => queue.write(`key-${index}`, '')));

    expect(store.writtenBatches.map(batch => Object.keys(batch).length)).toEqual([100, 100, 50]);
  });
});

describe('debounce', () => {
  it('stores only the last of 3 changes that are 50 ms apart', async () => {
    const { store, queue } = createQueue();

    for (const text of ['L', 'Li', 'Lio']) {
      queue.write('key', text, { isDebounced: true });
      await jest.advanceTimersByTimeAsync(50);
    }
    await jest.advanceTimersByTimeAsync(500);

    expect(store.writtenBatches).toEqual([{ key: 'Lio' }]);
  });

  it('writes within 500 ms although changes continue', async () => {
    const { store, queue } = createQueue();

    for (const text of ['1', '2', '3', '4', '5']) {
      queue.write('key', text, { isDebounced: true });
      await jest.advanceTimersByTimeAsync(99);
    }

    expect(store.entries.get('key')).toBe('5');
  });
});

describe('a failed write', () => {
  async function createQueueAfterFailure() {
    const context = createQueue();
    context.store.isWriteFailing = true;
    const isStored = await context.queue.write('first', '1');
    context.store.isWriteFailing = false;
    return { ...context, isStored };
  }

  it('resolves with false', async () => {
    expect((await createQueueAfterFailure()).isStored).toBe(false);
  });

  it('is retried with the next write', async () => {
    const { store, queue } = await createQueueAfterFailure();

    await queue.write('second', '2');

    expect(store.writtenBatches).toEqual([{ first: '1', second: '2' }]);
  });

  it('emits failed, and recovered after the retry', async () => {
    const { queue, events } = await createQueueAfterFailure();

    await queue.flush();

    expect(events).toEqual(['failed', 'recovered']);
  });
});

it('fails a write to a locked key and emits locked', async () => {
  const { store, queue, events } = createQueue();
  queue.lockKey('key');

  const isStored = await queue.write('key', 'value');

  expect({ isStored, events, batches: store.writtenBatches }).toEqual({
    isStored: false,
    events: ['locked'],
    batches: [],
  });
});

describe('a flush during the debounce', () => {
  it('stores the pending value', async () => {
    const { store, queue } = createQueue();
    queue.write('key', 'value', { isDebounced: true });

    await queue.flush();

    expect(store.entries.get('key')).toBe('value');
  });

  it('clears the timer', async () => {
    const { queue } = createQueue();
    queue.write('key', 'value', { isDebounced: true });

    await queue.flush();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('resolves the debounced write without its delay', async () => {
    const { queue } = createQueue();
    const isStored = queue.write('key', 'value', { isDebounced: true });

    queue.flush();

    expect(await isStored).toBe(true);
  });
});
