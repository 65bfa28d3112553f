import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import type { FileOutcome } from './use-attach-files';
import { whySkipped } from './wording';

const MOST_LISTED = 8;

export function SkippedFiles({
  outcome,
  onBack,
}: {
  outcome: FileOutcome;
  onBack: () => void;
}): ReactElement {
  const { attached, skipped } = outcome;
  return (
    <Banner
      tone="warning"
      title={
        attached > 0
          ? i18n.t('{attached, plural, one {# item} other {# items}} attached, {skipped} left out', {
              attached,
              skipped: skipped.length,
            })
          : i18n.t('Nothing was attached')
      }
      action={{ label: i18n.t('Back to the trip'), onPress: onBack }}
    >
      {skipped.slice(0, MOST_LISTED).map((file, index) => (
        <Text key={index} variant="callout" role="alert">
          {whySkipped(file)}
        </Text>
      ))}
      {skipped.length > MOST_LISTED && (
        <Text variant="callout">{i18n.t('And {count} more.', { count: skipped.length - MOST_LISTED })}</Text>
      )}
    </Banner>
  );
}
