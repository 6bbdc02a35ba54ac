import {createContext, useContext} from 'react';
import {tones} from '../../theme';

/** The ground that a component stands on: 'grey', 'white' or 'dark'. */
export const SurfaceContext = createContext('grey');

export const useSurface = () => useContext(SurfaceContext);

/** The colour of a tone on the current ground. */
export const useToneColor = tone =>
  tones[useSurface() === 'dark' ? 'dark' : 'light'][tone];
