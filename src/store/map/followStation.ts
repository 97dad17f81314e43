import isEqual from 'lodash/isEqual';
import { selectStation } from '../location/origin';
import { selectPosition } from '../location/slice';
import type { BackgroundTask } from '../types';
import { startedOver } from './slice';

/** Without a position, a new station is a new place to start from, whatever was being looked at around the old one. */
export const followStation: BackgroundTask = ({ dispatch, listen }) => {
  listen({
    predicate: (_, state, before) => !selectPosition(state) && !isEqual(selectStation(state), selectStation(before)),
    effect: () => void dispatch(startedOver()),
  });
};
