import type { Weather } from '../entities';

export const WEATHER_LABELS: Record<Weather, string> = {
  sunny: 'Sunny',
  cloudy: 'Cloudy',
  rain: 'Rain',
  wind: 'Wind',
  snow: 'Snow',
  fog: 'Fog',
};
