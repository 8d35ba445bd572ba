import {nanoid} from '@reduxjs/toolkit';
import {setCalibration} from './slice';

/** Replaces the baseline with the result of computeCalibration. */
export const saveCalibration =
  (measurement) =>
  (dispatch, getState, {devices}) => {
    const createdAt = new Date(devices.clock.getWallMs()).toISOString();
    dispatch(setCalibration({id: nanoid(), createdAt, ...measurement}));
  };
