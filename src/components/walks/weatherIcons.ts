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

export const WEATHER_ICONS: Record<Weather, LucideIcon> = {
  sunny: SunIcon,
  cloudy: CloudIcon,
  rain: CloudRainIcon,
  wind: WindIcon,
  snow: SnowflakeIcon,
  fog: CloudFogIcon,
};
