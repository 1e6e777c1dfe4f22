import { buildRoute, buildWalk, buildWaypoints } from './factories';
import { renderApp } from './renderApp';
import type { FakeServiceOptions } from './fakeServices';
import { enterText, openTab, pressButton, selectOption } from './userActions';

/** 8 km, with 580 m of ascent and 600 m of descent, and no walks. */
export function buildRidgeLoop() {
  return {
    routes: [buildRoute()],
    waypoints: buildWaypoints({ heightsM: [120, 400, 200, 500, 100] }),
  };
}

/** With walks of 2:10 on 10 March and 1:55 on 2 April. */
export function buildWalkedRidgeLoop() {
  return {
    ...buildRidgeLoop(),
    walks: [
      buildWalk({ date: '2026-03-10', durationS: 7800 }),
      buildWalk({ date: '2026-04-02', durationS: 6900, weather: 'rain' }),
    ],
  };
}

export function openRoute(name = 'Ridge loop') {
  return pressButton(new RegExp(`^${name}, `));
}

/** Launches with Ridge loop, changed by `overrides`, and opens its Route detail. */
export async function renderRouteDetail(overrides: FakeServiceOptions = {}) {
  const services = await renderApp({ ...buildRidgeLoop(), ...overrides });
  await openRoute();
  return services;
}

export async function renderTab(
  name: 'Totals' | 'Settings',
  options?: FakeServiceOptions,
) {
  const services = await renderApp(options);
  await openTab(name);
  return services;
}

/** From Routes. Ends on the new route's Route detail. */
export async function addRoute(name: string) {
  await pressButton('New route');
  await enterText('Name', name);
  await pressButton('Save');
}

export async function selectMenuItem(name: string | RegExp) {
  await pressButton('Route menu');
  await pressButton(name);
}

export async function fillWaypoint(distance: string, height: string) {
  await enterText('Distance from start', distance);
  await enterText('Height', height);
}

/** From Route detail, in one sheet. Each point is the text for distance and height. */
export async function addWaypoints(...points: [string, string][]) {
  await pressButton('Add waypoint');
  for (const [index, point] of points.entries()) {
    await fillWaypoint(...point);
    await pressButton(
      index === points.length - 1 ? 'Save' : 'Save and add next',
    );
  }
}

export async function selectDate(date: string) {
  await pressButton(/^Date, /);
  await enterText('Calendar', date);
}

interface WalkInput {
  date?: string;
  hours?: string;
  minutes?: string;
  weather?: string;
}

export async function fillWalk({
  date,
  hours = '2 h',
  minutes = '10 min',
  weather = 'Sunny',
}: WalkInput = {}) {
  if (date !== undefined) {
    await selectDate(date);
  }
  await selectOption('Hours', hours);
  await selectOption('Minutes', minutes);
  await selectOption('Weather', weather);
}

/** From Route detail or Walk history. */
export async function logWalk(input?: WalkInput) {
  await pressButton('Log walk');
  await fillWalk(input);
  await pressButton('Save');
}
