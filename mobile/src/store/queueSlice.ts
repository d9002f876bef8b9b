import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Command, FailedCommand } from '../sync/commands';
import { receiveEvents } from './actions';

interface QueueState {
  /** In sending order. */
  pending: Command[];
  /** Refused writes, listed under "Not saved". */
  failed: FailedCommand[];
}

const initialState: QueueState = { pending: [], failed: [] };

function deleteCommand(state: QueueState, commandId: string | undefined): void {
  for (const commands of [state.pending, state.failed]) {
    const index = commands.findIndex(({ id }) => id === commandId);
    if (index >= 0) commands.splice(index, 1);
  }
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    /** A command with an `error` moves to the failed list. */
    putCommands(state, { payload }: PayloadAction<(Command | FailedCommand)[]>) {
      for (const command of payload) {
        if ('error' in command) {
          deleteCommand(state, command.id);
          state.failed.push(command);
        } else {
          state.pending.push(command);
        }
      }
    },
    removeCommand: (state, { payload }: PayloadAction<string>) => deleteCommand(state, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(receiveEvents, (state, { payload }) => deleteCommand(state, payload.commandId)),
});

export const { putCommands, removeCommand } = queueSlice.actions;
