import type { LatLon } from '@bike/core/geo/distance';
import type { Planner } from '@bike/logbook/routes/planner';
import { i18n } from '@bike/messages/i18n';
import { PROFILE_NAMES } from '@bike/routing/profiles';
import { closeLoop, isLoop, reverse, withProfile } from '@bike/routing/sketch';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { MapLayout } from '../../ui/MapLayout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { space } from '../../ui/theme';
import { PlanMap } from './PlanMap';
import { PlanSummary } from './PlanSummary';
import { RoundTripButton } from './RoundTripButton';
import { TownSearch } from './TownSearch';
import { usePlanView } from './use-plan-view';
import { useSavePlan } from './use-save-plan';

const MAP_SHARE = 0.44;

export function PlanEditor({ planner }: { planner: Planner }): ReactElement {
  const plan = useSyncExternalStore(planner.subscribe, planner.current);
  const { sketch } = plan;
  const [drawing, setDrawing] = useState<'routed' | 'straight'>('routed');
  const [isSearching, setSearching] = useState(false);
  const view = usePlanView(sketch);
  const save = useSavePlan(planner, plan.canUndo && sketch.links.length > 0);
  const start: LatLon | null = sketch.points[0] ?? view.position;
  const profileNames = {
    quiet: i18n.t('Quiet'),
    road: i18n.t('Road'),
    gravel: i18n.t('Gravel'),
    shortest: i18n.t('Shortest'),
  };
  const tool = { variant: 'secondary' } as const;

  return (
    <MapLayout
      mapShare={MAP_SHARE}
      map={
        <PlanMap
          key={view.key}
          {...{ planner, plan, drawing, view }}
          controls={
            <IconButton
              variant="floating"
              icon={Search}
              label={i18n.t('Find a town')}
              onPress={() => setSearching(true)}
            />
          }
        />
      }
      footer={
        <Button
          label={i18n.t('Save route')}
          disabled={!plan.route || plan.isBusy}
          busy={save.isBusy}
          onPress={save.run}
        />
      }
    >
      <View style={styles.top}>
        <View style={styles.tools}>
          <IconButton
            {...tool}
            icon={Undo2}
            label={i18n.t('Undo')}
            disabled={!plan.canUndo}
            onPress={() => void planner.undo()}
          />
          <IconButton
            {...tool}
            icon={Redo2}
            label={i18n.t('Redo')}
            disabled={!plan.canRedo}
            onPress={() => void planner.redo()}
          />
          <IconButton
            {...tool}
            icon={ArrowLeftRight}
            label={i18n.t('Reverse the route')}
            disabled={sketch.links.length === 0}
            onPress={() => void planner.edit(reverse)}
          />
          <IconButton
            {...tool}
            icon={RefreshCw}
            label={i18n.t('Close the loop')}
            disabled={sketch.links.length === 0 || isLoop(sketch)}
            onPress={() => void planner.edit((now) => closeLoop(now, drawing))}
          />
          <IconButton
            icon={Ruler}
            variant={drawing === 'straight' ? 'tinted' : 'secondary'}
            label={drawing === 'straight' ? i18n.t('Draw along ways') : i18n.t('Draw straight lines')}
            onPress={() => setDrawing(drawing === 'straight' ? 'routed' : 'straight')}
          />
        </View>
        <SegmentedControl
          label={i18n.t('Kind of route')}
          options={PROFILE_NAMES.map((value) => ({ value, label: profileNames[value] }))}
          value={sketch.profile}
          onChange={(profile) => void planner.edit((now) => withProfile(now, profile))}
        />
        <PlanSummary {...{ planner, plan }} />
        {sketch.links.length === 0 && <RoundTripButton {...{ planner, start }} onChosen={view.showAll} />}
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
  top: { gap: space.md, marginTop: -space.xs },
  tools: { flexDirection: 'row', justifyContent: 'space-between' },
});
