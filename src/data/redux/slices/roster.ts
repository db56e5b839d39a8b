import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';

import {upsert} from 'data/redux/records';
import type {Group, Roster, Student} from 'domain/roster';

const initialState: Roster = {students: [], groups: []};

export const rosterSlice = createSlice({
  name: 'roster',
  initialState,
  reducers: {
    saveStudent(state, {payload}: PayloadAction<Student>) {
      upsert(state.students, payload);
    },
    removeStudent(state, {payload}: PayloadAction<string>) {
      state.students = state.students.filter(({id}) => id !== payload);
    },
    saveGroup(state, {payload}: PayloadAction<Group>) {
      upsert(state.groups, payload);
    },
    removeGroup(state, {payload}: PayloadAction<string>) {
      state.groups = state.groups.filter(({id}) => id !== payload);
      for (const student of state.students) {
        if (student.groupId === payload) {
          student.groupId = null;
        }
      }
    },
    addAll(state, {payload}: PayloadAction<Roster>) {
      // By id, so that a double tap adds nobody twice.
      const {students, groups} = current(state);
      const known = new Set([...students, ...groups].map(({id}) => id));
      const isNew = ({id}: {id: string}) => !known.has(id);
      state.students = [...students, ...payload.students.filter(isNew)];
      state.groups = [...groups, ...payload.groups.filter(isNew)];
    },
  },
});

export const rosterActions = rosterSlice.actions;
