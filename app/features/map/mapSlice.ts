import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PlaceCategory} from '@townbell/domain/content/place';

export interface MapFilter {
  query: string;
  category: PlaceCategory | null;
  isOpenNow: boolean;
}

interface MapState {
  filter: MapFilter;
  /** `suggestions` is the map with the search results below the field. */
  viewMode: 'map' | 'suggestions' | 'list';
  selectedPlaceId: string | null;
}

const EMPTY_FILTER: MapFilter = {query: '', category: null, isOpenNow: false};

const initialState: MapState = {
  filter: EMPTY_FILTER,
  viewMode: 'map',
  selectedPlaceId: null,
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    changeQuery(state, {payload: query}: PayloadAction<string>) {
      state.filter.query = query;
      state.selectedPlaceId = null;
      if (state.viewMode !== 'list')
        state.viewMode = query.trim() === '' ? 'map' : 'suggestions';
    },
    selectCategory(state, {payload}: PayloadAction<PlaceCategory | null>) {
      state.filter.category = payload;
    },
    toggleOpenNow(state) {
      state.filter.isOpenNow = !state.filter.isOpenNow;
    },
    resetFilter(state) {
      state.filter = EMPTY_FILTER;
      if (state.viewMode === 'suggestions') state.viewMode = 'map';
    },
    setViewMode(state, {payload}: PayloadAction<MapState['viewMode']>) {
      state.viewMode = payload;
    },
    selectPlace(state, {payload}: PayloadAction<string | null>) {
      state.selectedPlaceId = payload;
      state.viewMode = 'map';
    },
  },
});

export const {
  changeQuery,
  selectCategory,
  toggleOpenNow,
  resetFilter,
  setViewMode,
  selectPlace,
} = mapSlice.actions;
