import {useEffect, useState, type RefCallback} from 'react';
import {Keyboard, type ScrollView, type View} from 'react-native';
import type {RecordDraft} from '../../../domain/validation';
import {spacing} from '../../../theme/metrics';

type FieldName = keyof RecordDraft;

const fieldNamesFromTop: FieldName[] = [
  'categoryId',
  'qualificationCode',
  'eventTypes',
  'title',
  'date',
  'distanceKm',
  'note',
];

/** Scrolls the form's fields into view. */
export class FieldScroller {
  private scrollView: ScrollView | null = null;
  private readonly views = new Map<FieldName | 'content', View | null>();
  private focusedName: FieldName | null = null;

  attachScrollView(): RefCallback<ScrollView> {
    return scrollView => {
      this.scrollView = scrollView;
    };
  }

  /** `content` is the scroll view's only child, from which the fields are measured. */
  attachView(name: FieldName | 'content'): RefCallback<View> {
    return view => void this.views.set(name, view);
  }

  setFocusedField(name: FieldName | null): void {
    this.focusedName = name;
  }

  revealField(name: FieldName | null | undefined): void {
    // The next frame includes the error messages, which extend the scroll range.
    requestAnimationFrame(() => {
      const field = name && this.views.get(name);
      const content = this.views.get('content');
      if (field && content) {
        field.measureLayout(content, (_, y) =>
          this.scrollView?.scrollTo({y: Math.max(0, y - spacing.lg)}),
        );
      }
    });
  }

  revealFirstError = (errors: Partial<Record<FieldName, unknown>>): void =>
    this.revealField(fieldNamesFromTop.find(name => errors[name]));

  revealFocusedField = (): void => this.revealField(this.focusedName);
}

/** Also keeps the focused field in view when the keyboard opens. */
export function useFieldScroller(): FieldScroller {
  const [scroller] = useState(() => new FieldScroller());
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scroller.revealFocusedField,
    );
    return () => subscription.remove();
  }, [scroller]);
  return scroller;
}
