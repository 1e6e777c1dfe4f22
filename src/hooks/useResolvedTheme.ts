import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { THEMES, type Theme } from '../styles/theme';
import { useAppSelector } from './storeHooks';

/** Resolves the appearance setting against the system's, and passes it on to native views. */
export function useResolvedTheme(): Theme {
  const { applyAppearance } = useServices();
  const appearance = useAppSelector(state => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    applyAppearance(appearance);
  }, [applyAppearance, appearance]);

  return THEMES[appearance === 'system' ? systemScheme : appearance];
}
