import type {TFunction} from 'i18next';
import type {Achievement} from '../domain/catalog';
import type {Progress} from '../domain/rules';
import type {Formatter} from './useFormatter';

/** Returns "23 / 30" or "7.5 / 10 km" when `form` is `shown`, and "23 of 30" when it is `spoken`. */
export function describeProgress(
  t: TFunction,
  {formatNumber, formatDistance}: Formatter,
  {rule}: Achievement,
  {current, target}: Progress,
  form: 'shown' | 'spoken' = 'shown',
): string {
  const formatTarget =
    rule.kind === 'recordDistance' ? formatDistance : formatNumber;
  return t(`book.progress.${form}`, {
    current: formatNumber(current),
    target: formatTarget(target),
  });
}
