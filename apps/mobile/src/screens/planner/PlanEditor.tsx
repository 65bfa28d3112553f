import type { LatLon } from '@bike/core/geo/distance';
import type { Planner } from '@bike/logbook/routes/planner';
import { wordProblem } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { PROFILE_NAMES } from '@bike/routing/profiles';
import { addPoint, withProfile } from '@bike/routing/sketch';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { MapLayout } from '../../ui/MapLayout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { space } from '../../ui/theme';
import { EnlargeButton } from '../trip-detail/EnlargeButton';
import { PlanDetails } from './PlanDetails';
import { PlanHeadline } from './PlanHeadline';
import { PlanMap } from './PlanMap';
import { PlanTools } from './PlanTools';
import { RoundTripButton } from './RoundTripButton';
import { TownSearch } from './TownSearch';
import { usePlanView } from './use-plan-view';
import { useSavePlan } from './use-save-plan';

const MAP_SHARES = { usual: 0.44, enlarged: 0.62 };

export function PlanEditor({ planner }: { planner: Planner }): ReactElement {
  const plan = useSyncExternalStore(planner.subscribe, planner.current);
  const { sketch, route, problem, isBusy } = plan;
  const [drawing, setDrawing] = useState<'routed' | 'straight'>('routed');
  const [isSearching, setSearching] = useState(false);
  const [isMapLarge, setMapLarge] = useState(false);
  const view = usePlanView(plan);
  const save = useSavePlan(planner, plan.canUndo && sketch.links.length > 0);
  const { position } = view;
  const start: LatLon | null = sketch.points[0] ?? position;
  const profileNames = {
    quiet: i18n.t('Quiet'),
    road: i18n.t('Road'),
    gravel: i18n.t('Gravel'),
    shortest: i18n.t('Shortest'),
  };

  return (
    <MapLayout
      mapShare={isMapLarge ? MAP_SHARES.enlarged : MAP_SHARES.usual}
      map={
        <PlanMap
          key={view.key}
          {...{ planner, plan, drawing, view }}
          controls={
            <>
              <IconButton
                variant="floating"
                icon={Search}
                label={i18n.t('Find a town')}
                onPress={() => setSearching(true)}
              />
              <EnlargeButton isLarge={isMapLarge} onChange={setMapLarge} />
            </>
          }
        />
      }
      footer={
        sketch.links.length === 0 ? (
          <RoundTripButton {...{ planner, start }} onChosen={view.showLine} />
        ) : (
          <Button
            label={i18n.t('Save route')}
            disabled={!route || isBusy}
            busy={save.isBusy}
            onPress={save.run}
          />
        )
      }
    >
      <View style={styles.top}>
        {problem ? (
          <Banner
            tone="warning"
            message={wordProblem(problem)}
            action={{ label: i18n.t('Try again'), onPress: () => void planner.retry() }}
          />
        ) : (
          <PlanHeadline plan={plan} isLost={view.isWorld} />
        )}
        <PlanTools {...{ planner, plan, drawing }} onDrawing={setDrawing} />
        <SegmentedControl
          label={i18n.t('Kind of route')}
          options={PROFILE_NAMES.map((value) => ({ value, label: profileNames[value] }))}
          value={sketch.profile}
          onChange={(profile) => void planner.edit((now) => withProfile(now, profile))}
        />
        {route && <PlanDetails {...{ route, isBusy }} onFetchTerrain={() => void planner.fetchTerrain()} />}
        {position && sketch.points.length === 0 && (
          <Button
            label={i18n.t('Start where I am')}
            icon={LocateFixed}
            variant="secondary"
            onPress={() =>
              void planner.edit((now) => addPoint(now, { lat: position.lat, lon: position.lon }, drawing))
            }
          />
        )}
      </View>
      {isSearching && (
        <TownSearch
          near={start}
          onAnswer={(town) => {
            setSearching(false);
            if (town) view.showPlace(town);
          }}
        />
      )}
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, marginTop: -space.sm },
});
