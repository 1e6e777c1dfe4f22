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
  { label: string; glyph: LucideIcon }
> = {
  sunny: { label: 'Sunny', glyph: SunIcon },
  cloudy: { label: 'Cloudy', glyph: CloudIcon },
  rain: { label: 'Rain', glyph: CloudRainIcon },
  wind: { label: 'Wind', glyph: WindIcon },
  snow: { label: 'Snow', glyph: SnowflakeIcon },
  fog: { label: 'Fog', glyph: CloudFogIcon },
};
