import { contains } from '@bike/core/calendar/days';
import type { PeriodReport } from '@bike/logbook/overview/period-report';
import { i18n } from '@bike/messages/i18n';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { periodLabel } from './labels';

export function PeriodPager({
  period,
  onPage,
  onToday,
}: {
  period: PeriodReport;
  onPage: (side: 'earlier' | 'later') => void;
  onToday: () => void;
}): ReactElement {
  const format = useFormat();
  const { span, earlier, later } = period;
  return (
    <View style={styles.pager}>
      <Text role="heading" aria-level={2} aria-live="polite" variant="heading" style={styles.title}>
        {periodLabel(period, format)}
      </Text>
      {span !== 'all' && (
        <View style={styles.buttons}>
          {!contains(period, period.today) && (
            <Button label={i18n.t('Today')} variant="plain" size="small" onPress={onToday} />
          )}
          <IconButton
            icon={ChevronLeft}
            label={i18n.t(
              '{span, select, week {Previous week} month {Previous month} other {Previous year}}',
              { span },
            )}
            variant="secondary"
            disabled={!earlier}
            onPress={() => onPage('earlier')}
          />
          <IconButton
            icon={ChevronRight}
            label={i18n.t('{span, select, week {Next week} month {Next month} other {Next year}}', { span })}
            variant="secondary"
            disabled={!later}
            onPress={() => onPage('later')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: size.touch,
  },
  buttons: { flexDirection: 'row', gap: space.sm, marginLeft: 'auto' },
  title: { flexGrow: 1, flexBasis: 100, paddingLeft: space.xs },
});
