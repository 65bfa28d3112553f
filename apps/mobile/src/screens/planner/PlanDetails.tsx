import type { DrawnRoute } from '@bike/logbook/routes/drawn-route';
import { i18n } from '@bike/messages/i18n';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { ProfileChart } from '../../charts/ProfileChart';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { signsWin } from '../guidance/turn-look';
import { Surfaces } from '../routes/Surfaces';

const PROFILE_PT = 80;

interface PlanDetailsProps {
  readonly route: DrawnRoute;
  readonly isBusy: boolean;
  readonly onFetchTerrain: () => void;
}

export function PlanDetails({ route, isBusy, onFetchTerrain }: PlanDetailsProps): ReactElement {
  return (
    <>
      {route.climbM === null && (
        <Section>
          <Row
            icon={Mountain}
            title={i18n.t('Plan with hills')}
            subtitle={i18n.t('Fetches the terrain, so its provider learns roughly where')}
            disabled={isBusy}
            onPress={onFetchTerrain}
          />
        </Section>
      )}
      <Section padded footer={signsWin()}>
        <Surfaces sections={route.sections} distanceM={route.distanceM} />
        {route.profile.elevM && <ProfileChart profile={route.profile} series="elevM" height={PROFILE_PT} />}
      </Section>
    </>
  );
}
