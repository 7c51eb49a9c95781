import type {ReactElement} from 'react';
import type {BadgeSize} from '../assets/generated/badgeImages';
import type {CategoryId} from '../domain/types';
import {Badge} from './Badge';

const badgeAssetByCategory: Record<CategoryId, string> = {
  region: 'districts_1',
  qualification: 'qualification_1',
  exercise: 'exercise_10km',
  learning: 'learning_1',
  travel: 'travel_1',
  everyday: 'first_record',
};

interface CategoryBadgeProps {
  categoryId: CategoryId;
  size: BadgeSize;
}

export function CategoryBadge({
  categoryId,
  size,
}: CategoryBadgeProps): ReactElement {
  return <Badge badgeAsset={badgeAssetByCategory[categoryId]} size={size} />;
}
