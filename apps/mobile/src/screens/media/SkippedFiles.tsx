import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/use-format';
import type { FileOutcome } from './use-attach-files';
import { SKIP_REASONS } from './wording';

const MOST_LISTED = 8;

export function SkippedFiles({
  outcome,
  onBack,
}: {
  outcome: FileOutcome;
  onBack: () => void;
}): ReactElement {
  const format = useFormat();
  const { attached, skipped } = outcome;
  return (
    <Banner
      tone="warning"
      title={
        attached > 0
          ? `${format.count(attached, 'item')} attached, ${skipped.length} left out`
          : 'Nothing was attached'
      }
      action={{ label: 'Back to the trip', onPress: onBack }}
    >
      {skipped.slice(0, MOST_LISTED).map(({ name, reason }, index) => (
        <Text key={index} variant="callout" role="alert">
          {name} {SKIP_REASONS[reason]}.
        </Text>
      ))}
      {skipped.length > MOST_LISTED && (
        <Text variant="callout">And {skipped.length - MOST_LISTED} more.</Text>
      )}
    </Banner>
  );
}
