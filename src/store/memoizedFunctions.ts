import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { createFormatter } from '../domain/format/formatter';
import { computeProfileStats } from '../domain/routes/profile';
import { createNameCollator } from '../domain/routes/routeOrder';
import { findSlopes } from '../domain/routes/slopes';
import { parseTable } from '../domain/table/parseTable';
import { computeRoutePace } from '../domain/walks/timeEstimate';
import { computeWalkHistory } from '../domain/walks/walkHistory';

// Cached by the identity of the arguments, so a write recomputes only the route that it changed.
export const getProfileStats = weakMapMemoize(computeProfileStats);
export const getSlopes = weakMapMemoize(findSlopes);
export const getWalkHistory = weakMapMemoize(computeWalkHistory);
export const getRoutePace = weakMapMemoize(computeRoutePace);
export const getFormatter = weakMapMemoize(createFormatter);
export const getNameCollator = weakMapMemoize(createNameCollator);

/** Keeps the latest result only, which the paste sheet hands on to the screen that checks it. */
export const getParsedTable = lruMemoize(parseTable);
