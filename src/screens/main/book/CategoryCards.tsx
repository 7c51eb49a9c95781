import {startTransition, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Book} from '../../../context/useBook';
import type {CategoryId} from '../../../domain/types';
import {CategoryCard} from './CategoryCard';

interface CategoryCardsProps {
  categoryIds: readonly CategoryId[];
  book: Book;
}

/**
 * The first paint has one card. Each layout mounts the next in an interruptible render, and all
 * stay mounted, so that screen readers reach every slot.
 */
export function CategoryCards({
  categoryIds,
  book,
}: CategoryCardsProps): ReactElement {
  const [mountedCount, setMountedCount] = useState(1);
  const mountNextCard = (): void =>
    startTransition(() =>
      setMountedCount(count => Math.min(count + 1, categoryIds.length)),
    );
  return (
    <View onLayout={mountNextCard}>
      {categoryIds.slice(0, mountedCount).map(id => (
        <CategoryCard key={id} categoryId={id} book={book} />
      ))}
    </View>
  );
}
