import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { taskDefinition } from '@throughline/domain/entities';
import { groupTasksByStatus } from '@throughline/domain/tasks';
import { impactAsync } from 'expo-haptics';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Provider as StoreProvider } from 'react-redux';
import { Board } from '../src/components/Board/Board';
import { LIST_TOP, STRIP_HEIGHT } from '../src/components/Board/boardLayout';
import { AppContext } from '../src/hooks/useSession';
import { createStore } from '../src/store';
import { updateSession } from '../src/store/sessionSlice';

const CELL_HEIGHT = 100;

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
// Jest lays nothing out. FlashList's own jestSetup mocks this module too, but also replaces FlashList with a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 160, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 160, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 160, height: CELL_HEIGHT }),
}));

/** Drags the first of the cards a, b and c to `endPoint`, and returns the arguments of each write. */
async function dragFirstCard(endPoint, endState = State.END) {
  const session = { writes: { updateRecord: jest.fn() } };
  const store = createStore();
  store.dispatch(updateSession({ account: { member: { id: 'admin', role: 'admin' } } }));
  const tasks = ['a', 'b', 'c'].map((id, position) => ({
    ...taskDefinition.getDefaults('admin'),
    id,
    title: id,
    position,
  }));
  render(
    <GestureHandlerRootView>
      <StoreProvider store={store}>
        <AppContext value={{ adapters: {}, engine: { getSession: () => session } }}>
          <NavigationContainer>
            <Board columns={groupTasksByStatus(tasks)} selectedIds={null} canEditTask={() => true} />
          </NavigationContainer>
        </AppContext>
      </StoreProvider>
    </GestureHandlerRootView>,
  );
  const startPoint = { x: 80, y: LIST_TOP + CELL_HEIGHT / 2 };
  await act(async () => {
    fireGestureHandler(getByGestureTestId('board-drag'), [
      { state: State.BEGAN, ...startPoint },
      { state: State.ACTIVE, ...startPoint },
      endPoint,
      { state: endState, ...endPoint },
    ]);
    await jest.runOnlyPendingTimersAsync();
  });
  return session.writes.updateRecord.mock.calls;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a release in the same frame as the long press drops the card, with haptics', async () => {
  expect(await dragFirstCard({ x: 80, y: LIST_TOP + 2 * CELL_HEIGHT })).toEqual([
    ['task', 'a', { after_task_id: 'b' }],
  ]);
  expect(impactAsync).toHaveBeenCalledTimes(2);
});

test('a drop on the status strip changes the status', async () => {
  const doneCellPoint = { x: Dimensions.get('window').width - 40, y: STRIP_HEIGHT / 2 };
  expect(await dragFirstCard(doneCellPoint)).toEqual([['task', 'a', { status: 'done' }]]);
});

test.each([
  ['that the system cancels', { x: 80, y: LIST_TOP + 2 * CELL_HEIGHT }, State.CANCELLED],
  ['that ends over the header', { x: 300, y: -40 }, State.END],
  ["that ends at the card's own index", { x: 110, y: LIST_TOP + CELL_HEIGHT }, State.END],
])('a drag %s writes nothing', async (_description, endPoint, endState) => {
  expect(await dragFirstCard(endPoint, endState)).toEqual([]);
  expect(impactAsync).toHaveBeenCalled();
});
