import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {listAllClearRequirements} from '../../../domain/rules';
import type {CategoryId} from '../../../domain/types';
import {useFormatter} from '../../../i18n/useFormatter';
import {DetailRow} from './DetailRow';

interface RequirementsCardProps {
  categoryId: CategoryId;
  unlockedIds: ReadonlySet<string>;
  onOpen: (achievementId: string) => void;
}

/** The entries that the all-clear of `categoryId` needs. */
export function RequirementsCard({
  categoryId,
  unlockedIds,
  onOpen,
}: RequirementsCardProps): ReactElement {
  const {t} = useTranslation();
  const {localize} = useFormatter();
  return (
    <Card title={t('book.detail.requirements')}>
      {listAllClearRequirements(categoryId).map(
        ({id, badgeAsset, title, conditionText}) => {
          const isLocked = !unlockedIds.has(id);
          return (
            <DetailRow
              key={id}
              badge={
                <Badge badgeAsset={badgeAsset} size={48} isLocked={isLocked} />
              }
              title={localize(title)}
              subtitle={localize(conditionText)}
              stateLabel={t(
                isLocked ? 'book.slot.locked' : 'book.slot.unlocked',
              )}
              accessory={!isLocked && <Icon name="check" color="success" />}
              onPress={() => onOpen(id)}
            />
          );
        },
      )}
    </Card>
  );
}
