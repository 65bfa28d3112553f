import '../platform/plural-rules';
import { writeCountsIn } from '@bike/messages/i18n';
import { deviceLocale } from '../platform/region';

writeCountsIn(deviceLocale());
