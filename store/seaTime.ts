import {createSelector} from '@reduxjs/toolkit';
import type {Day} from '../logbook/days';
import type {CountingMethod, Goal} from '../logbook/records/preferences';
import {forgottenSignOff} from '../logbook/sea-time/contracts';
import {
  type GoalProgress,
  goalReachedOn,
  progressByRoute,
} from '../logbook/sea-time/goals';
import {nextLicence} from '../logbook/sea-time/licences';
import {selectContracts, selectProfile} from './logbook';
import type {RootState} from './rootReducer';
import {selectToday} from './session';

export interface GoalOutlook {
  goal: Goal;
  /** By the nearest route. */
  progress: GoalProgress;
  routes: GoalProgress[];
  reachedOn?: Day;
}

export const selectForgottenSignOff = createSelector(
  [selectContracts, selectToday],
  forgottenSignOff,
);

export const selectCountingMethod = (state: RootState): CountingMethod =>
  selectProfile(state).countingMethod;

/** For the goal that the user chose or else the next step for their rank, if there is one. */
export const selectGoalOutlook = createSelector(
  [
    (state: RootState) => selectProfile(state).goal,
    (state: RootState) => selectProfile(state).rank,
    selectContracts,
    selectCountingMethod,
    selectToday,
  ],
  (chosen, rank, contracts, method, today): GoalOutlook | undefined => {
    const licence = chosen?.licence ?? nextLicence(rank, contracts, today);
    if (!licence) {
      return undefined;
    }
    const goal = chosen ?? {licence};
    const routes = progressByRoute(goal, contracts, method, today);
    const [progress] = routes;
    return {
      goal,
      routes,
      progress,
      reachedOn: progress.isMet
        ? undefined
        : goalReachedOn(goal, contracts, method, today),
    };
  },
);
