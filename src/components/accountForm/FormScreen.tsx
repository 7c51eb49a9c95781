import type {ReactElement, ReactNode} from 'react';
import {Button, type ButtonProps} from '../Button';
import {Notice} from '../Notice';
import {Screen} from '../Screen';
import {ScrollContent} from '../ScrollContent';
import type {FormSubmission} from './useAccountForm';
import {useFocusedInputScroll} from './useFocusedInputScroll';

interface FormScreenProps {
  title: string;
  form: FormSubmission;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  children: ReactNode;
}

/** Pins the submit button and the request's error above the keyboard. */
export function FormScreen({
  title,
  form: {submit, isSubmitting, errorMessage},
  submitLabel,
  submitVariant,
  children,
}: FormScreenProps): ReactElement {
  const scrollRefs = useFocusedInputScroll();
  return (
    <Screen
      header={{title}}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label={submitLabel}
            variant={submitVariant}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <ScrollContent {...scrollRefs}>{children}</ScrollContent>
    </Screen>
  );
}
