import { createSelector } from '@reduxjs/toolkit';
import { deriveBrandPalette } from '@roadlark/protocol';
import { createContext, useContext } from 'react';
import { selectWorkspace } from '../redux/slices/workspaceSlice';
import tokens from './tokens.json';

const buildColors = (brandPrimary) => ({ ...tokens.colors, ...deriveBrandPalette(brandPrimary) });

export const DEFAULT_COLORS = buildColors(null);
export const selectColors = createSelector([(state) => selectWorkspace(state)?.branding.brandPrimary], buildColors);
export const ColorsContext = createContext(DEFAULT_COLORS);

/** Returns the colour tokens as hex values, for props that take no class name. */
export const useColors = () => useContext(ColorsContext);
