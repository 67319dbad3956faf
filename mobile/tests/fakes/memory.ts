const mockRestarts: (() => void)[] = [];

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const create = (start: any) => {
    const store = zustand.create(start);
    mockRestarts.push(() => store.setState(start(store.setState, store.getState, store), true));
    return store;
  };
  return { ...zustand, create: (start: any) => (start ? create(start) : create) };
});

/** Every store forgets its state and starts again from what is on disk, as in a new process. */
export function restartStores() {
  mockRestarts.forEach((restart) => restart());
}
