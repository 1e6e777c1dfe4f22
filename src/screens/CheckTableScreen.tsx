import { StackActions } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProfilePreview } from '../components/charts/ProfilePreview';
import { ProfileSilhouette } from '../components/charts/ProfileSilhouette';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { DiscardPrompt } from '../components/sheets/DiscardPrompt';
import { ColumnControls } from '../components/table/ColumnControls';
import { QuestionCard } from '../components/table/QuestionCard';
import { TableResultList } from '../components/table/TableResultList';
import { DistanceOriginSwitch } from '../components/waypoints/DistanceOriginSwitch';
import type { WaypointFields } from '../domain/entities';
import { compareByDistance } from '../domain/routeRecord';
import { interpretTable } from '../domain/table/interpretTable';
import {
  proposeColumns,
  type ColumnChoices,
} from '../domain/table/proposeColumns';
import type { TableAnswers } from '../domain/table/tableQuestions';
import { useSubmission } from '../hooks/forms/useSubmission';
import { useAppDispatch } from '../hooks/storeHooks';
import { useChartMetrics } from '../hooks/useChartLayout';
import { useFormatter } from '../hooks/useFormatter';
import { useReviewOffer } from '../hooks/useReviewOffer';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';
import { getParsedTable, getProfileStats } from '../store/memoizedFunctions';
import { insertTable } from '../store/waypointThunks';
import { LAYOUT } from '../styles/layout';

const SILHOUETTE_HEIGHT = 88;
const NO_WAYPOINTS: WaypointFields[] = [];

export function CheckTableScreen({
  route: { params },
}: ScreenProps<'CheckTable'>): ReactElement {
  const { routeId, text } = params;
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { width } = useChartMetrics();
  const { guard, isRunning, saveAndClose } = useSubmission(true);
  // The route as it was, so that the screen keeps its content while it closes after the write.
  const [record] = useState(useRouteRecord(routeId));
  useReviewOffer(record);

  const [table] = useState(
    () => getParsedTable(text, formatter.separators).value!,
  );
  const [choices, setChoices] = useState(() =>
    proposeColumns(table, formatter),
  );
  const [answers, setAnswers] = useState<TableAnswers>({});
  const { questions, result } = useMemo(
    () =>
      interpretTable(table, choices, answers, {
        storedWaypoints: record.waypoints,
        formatter,
      }),
    [table, choices, answers, record, formatter],
  );
  const waypoints = result?.waypoints ?? NO_WAYPOINTS;
  const points = useMemo(
    () => [...record.waypoints, ...waypoints].sort(compareByDistance),
    [record, waypoints],
  );
  const stats = getProfileStats(points);
  const length = formatter.formatLength(stats.lengthM);

  const editTable = (): void =>
    guard.leaveSheet(StackActions.replace('PasteTable', { routeId, text }));

  function changeColumns(changes: Partial<ColumnChoices>): void {
    setChoices({ ...choices, ...changes });
    // The answers were about the numbers of the previous columns.
    if ('distanceColumn' in changes || 'heightColumn' in changes) {
      setAnswers({});
    }
  }

  const summary = (
    <View style={LAYOUT.stack}>
      {questions.map(question => (
        <QuestionCard
          key={question.key}
          question={question}
          answer={answers[question.key]}
          onAnswer={answer =>
            setAnswers({ ...answers, [question.key]: answer })
          }
        />
      ))}
      {result && stats.hasProfile && (
        <ProfilePreview
          label={`Length ${length.spoken}`}
          caption={<AppText variant="bodyStrong">{length.text}</AppText>}
          ascentM={stats.ascentM!}
          descentM={stats.descentM!}
        >
          <ProfileSilhouette
            points={points}
            stats={stats}
            width={width}
            height={SILHOUETTE_HEIGHT}
          />
        </ProfilePreview>
      )}
      {result?.isRebased && answers.startsAtFirstRow === undefined && (
        <Notice message="Distances are measured from the first row." />
      )}
      {result && record.waypoints.length > 0 && (
        <Notice
          message={`The profile includes the route's ${formatter.formatCount(record.waypoints.length, 'existing waypoint')}.`}
        />
      )}
      <ColumnControls table={table} choices={choices} onChange={changeColumns}>
        {!questions.some(({ key }) => key === 'isFromPrevious') && (
          <DistanceOriginSwitch
            isFromPrevious={answers.isFromPrevious ?? false}
            onChange={isFromPrevious =>
              setAnswers({ ...answers, isFromPrevious })
            }
          />
        )}
      </ColumnControls>
    </View>
  );

  return (
    <>
      <Screen
        isHidden={guard.isPromptOpen}
        header={<StackHeader title="Check the table" onBack={editTable} />}
        footer={
          <Button
            label={
              waypoints.length === 0
                ? 'Add waypoints'
                : `Add ${formatter.formatCount(waypoints.length, 'waypoint')}`
            }
            isDisabled={waypoints.length === 0}
            isBusy={isRunning}
            onPress={() =>
              saveAndClose(() => dispatch(insertTable(routeId, waypoints)))
            }
          />
        }
      >
        <TableResultList
          header={summary}
          preamble={table.preamble}
          result={result}
          onEditTable={editTable}
        />
      </Screen>
      <DiscardPrompt guard={guard} />
    </>
  );
}
