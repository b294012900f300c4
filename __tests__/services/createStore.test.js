import {createStore} from '../../src/services/createStore';

function createObservedStore() {
  const store = createStore({count: 0, label: 'a'});
  const listener = jest.fn();
  return {store, listener, unsubscribe: store.subscribe(listener)};
}

test('a change is merged into the state and notifies the listeners', () => {
  const {store, listener} = createObservedStore();
  store.setState({count: 1});
  expect(store.getState()).toEqual({count: 1, label: 'a'});
  expect(listener).toHaveBeenCalledTimes(1);
});

test('setting the current value notifies no listener', () => {
  const {store, listener} = createObservedStore();
  store.setState({count: 0});
  expect(listener).not.toHaveBeenCalled();
});

test('an unsubscribed listener is not notified', () => {
  const {store, listener, unsubscribe} = createObservedStore();
  unsubscribe();
  store.setState({count: 1});
  expect(listener).not.toHaveBeenCalled();
});
