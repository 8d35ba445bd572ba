import {createAction} from '@reduxjs/toolkit';

/** Each slice that holds user data returns to its empty state. */
export const resetUserData = createAction('resetUserData');
