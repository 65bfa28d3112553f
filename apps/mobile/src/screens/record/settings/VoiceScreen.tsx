import { VOICE_SUBJECTS } from '@bike/logbook/settings/values';
import type { SettingValues, VoiceSubject } from '@bike/logbook/settings/values';
import { i18n } from '@bike/messages/i18n';
import type { StaticScreenProps } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Volume from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { speaker } from '../../../platform/speech';
import { useAction } from '../../../state/use-action';
import { useSettings } from '../../../state/use-settings';
import { useUpdateSettings } from '../../../state/use-update-settings';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SwitchRow } from '../../../ui/SwitchRow';
import { showToast } from '../../../ui/toast';
import { useFormat } from '../../../ui/use-format';
import { ChoiceRow } from '../../settings/ChoiceRow';

type Every = SettingValues['voiceEvery'];

const INTERVALS: readonly Every[] = [
  ...[0, 1, 2, 5, 10].map((count) => ({ count, of: 'distance' as const })),
  ...[5, 10, 15, 30].map((count) => ({ count, of: 'minutes' as const })),
];
const SAMPLE = { kind: 'figures', distanceM: 10_000, movingS: 1_500, aheadS: null } as const;

const SUBJECT_LABELS: Record<VoiceSubject, () => string> = {
  pauses: () => i18n.t('Start, pauses and Stop'),
  laps: () => i18n.t('Laps'),
  turns: () => i18n.t('Turns'),
  route: () => i18n.t('Leaving the route'),
  ghost: () => i18n.t('Lead on the ghost'),
};

export function VoiceScreen(_: StaticScreenProps<undefined>): ReactElement {
  const { voice, voiceEvery, voiceOmits, units } = useSettings();
  const update = useUpdateSettings();
  const format = useFormat();
  const sample = useAction(
    () => speaker.say(SAMPLE, units, new AbortController().signal),
    () => showToast(i18n.t('This device could not speak. Check that it has a voice for your language.')),
  );
  const labelOf = ({ count, of }: Every): string =>
    count === 0
      ? i18n.t('Never')
      : of === 'minutes'
        ? i18n.t('Every {count, plural, one {minute} other {# minutes}}', { count })
        : i18n.t('Every {distance}', { distance: format.distance(count * format.units.distance.inSi, 0) });
  return (
    <Screen>
      <Section
        footer={i18n.t('On a phone, music is lowered while it speaks, and it says nothing during a call.')}
      >
        <SwitchRow
          icon={Volume}
          title={i18n.t('Speak while riding')}
          value={voice}
          onChange={(isOn) => update({ voice: isOn })}
        />
        <Row
          icon={Play}
          tone="accent"
          title={i18n.t('Hear a sample')}
          busy={sample.isBusy}
          onPress={sample.run}
        />
      </Section>
      {voice && (
        <Section
          title={i18n.t('What it says')}
          footer={i18n.t('The ghost’s lead comes with the figures. Warnings are always spoken.')}
        >
          <ChoiceRow
            title={i18n.t('Distance, time and speed')}
            options={INTERVALS.map((value) => ({ value, label: labelOf(value) }))}
            value={
              INTERVALS.find(({ count, of }) => count === voiceEvery.count && of === voiceEvery.of) ??
              voiceEvery
            }
            onChange={(every) => update({ voiceEvery: every })}
          />
          {VOICE_SUBJECTS.map((subject) => (
            <SwitchRow
              key={subject}
              title={SUBJECT_LABELS[subject]()}
              value={!voiceOmits.includes(subject)}
              onChange={(isOn) =>
                update({
                  voiceOmits: isOn
                    ? voiceOmits.filter((other) => other !== subject)
                    : [...voiceOmits, subject],
                })
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
