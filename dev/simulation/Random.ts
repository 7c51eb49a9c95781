import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';
import type {RandomGenerator} from 'pure-rand/types/RandomGenerator';

const FRACTION_RESOLUTION = 2 ** 30;

/** The seeded source of every choice in a run. */
export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Returns a number in [0, 1). */
  readonly getFraction = (): number =>
    this.getInteger(0, FRACTION_RESOLUTION - 1) / FRACTION_RESOLUTION;

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  getBoolean(probability = 0.5): boolean {
    return this.getFraction() < probability;
  }

  pickElement<Element>(elements: readonly Element[]): Element {
    return elements[this.getInteger(0, elements.length - 1)]!;
  }

  pickWeighted<Element>(
    entries: readonly [weight: number, Element][],
  ): Element {
    return this.pickElement(
      entries.flatMap(([weight, element]) =>
        Array<Element>(weight).fill(element),
      ),
    );
  }
}
