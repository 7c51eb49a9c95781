import type {ReactElement} from 'react';
import type {Book} from '../../../context/useBook';
import type {CategoryId} from '../../../domain/types';
import {CategoryCard} from './CategoryCard';
import {useIncrementalCount} from './useIncrementalCount';

interface CategoryCardsProps {
  categoryIds: readonly CategoryId[];
  book: Book;
}

/** Mounts one card at a time and then keeps them all, so that screen readers reach every slot. */
export function CategoryCards({
  categoryIds,
  book,
}: CategoryCardsProps): ReactElement[] {
  const mountedCount = useIncrementalCount(categoryIds.length);
  return categoryIds
    .slice(0, mountedCount)
    .map(id => <CategoryCard key={id} categoryId={id} book={book} />);
}
