import { createSlice } from '@reduxjs/toolkit';

export const uploadSlice = createSlice({
  name: 'upload',
  initialState: {},
  reducers: {},
});
