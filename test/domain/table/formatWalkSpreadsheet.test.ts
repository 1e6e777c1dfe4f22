import { formatWalkSpreadsheet } from '../../../src/domain/table/formatWalkSpreadsheet';
import { buildRoute, buildWalk } from '../../support/factories';
import {
  germanFormatter,
  imperialFormatter,
  metricFormatter,
} from '../formatters';

function formatLines(walks, formatter = metricFormatter, name = 'Ridge loop') {
  return formatWalkSpreadsheet(
    [{ route: buildRoute({ name }), walks }],
    formatter,
  ).split('\r\n');
}

test('the file has a byte-order mark, a header with the units, and one row for each walk', () => {
  expect(
    formatLines(
      [
        buildWalk({ note: 'Boggy, "very"' }),
        buildWalk({ date: '2026-04-02', weatherNote: 'Hot' }),
      ],
      imperialFormatter,
    ),
  ).toEqual([
    '\ufeffDate,Route,Distance (mi),Ascent (ft),Descent (ft),Time (h:mm),Weather,Weather note,Note',
    '2026-04-02,Ridge loop,4.971,1902.9,1968.5,2:10,Sunny,Hot,',
    '2026-03-10,Ridge loop,4.971,1902.9,1968.5,2:10,Sunny,,"Boggy, ""very"""',
    '',
  ]);
});

test('a device with a decimal comma gets semicolons', () => {
  expect(
    formatLines(
      [buildWalk({ routeLengthM: 12_600, routeAscentM: 1200 })],
      germanFormatter,
    )[1],
  ).toBe('2026-03-10;Ridge loop;12,6;1200;600;2:10;Sunny;;');
});

test.each(['=1+1', '+44 hut', '-5 at dawn', '@home'])('%j stays text', text => {
  expect(
    formatLines(
      [buildWalk({ weatherNote: text, note: text })],
      metricFormatter,
      text,
    )[1],
  ).toBe(`2026-03-10,'${text},8,580,600,2:10,Sunny,'${text},'${text}`);
});
