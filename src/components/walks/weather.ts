import type { Weather } from '../../domain/entities';
import {
  CloudFogIcon,
  CloudIcon,
  CloudRainIcon,
  SnowflakeIcon,
  SunIcon,
  WindIcon,
  type LucideIcon,
} from '../common/icons';

export const WEATHER_DISPLAY: Record<
  Weather,
  { label: string; icon: LucideIcon }
> = {
  sunny: { label: 'Sunny', icon: SunIcon },
  cloudy: { label: 'Cloudy', icon: CloudIcon },
  rain: { label: 'Rain', icon: CloudRainIcon },
  wind: { label: 'Wind', icon: WindIcon },
  snow: { label: 'Snow', icon: SnowflakeIcon },
  fog: { label: 'Fog', icon: CloudFogIcon },
};
