import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {describeError} from '../../i18n/describeError';
import {getErrorCode} from '../../services/errors';
import {useAsyncAction} from '../../utils/useAsyncAction';

interface AccountFormOptions<Values extends FieldValues> {
  defaultValues: DefaultValues<Values>;
  /** The server's error codes that belong under a field. Any other shows above the button. */
  fieldByErrorCode?: Record<string, Path<Values>>;
  sendRequest: (values: Values) => Promise<void>;
}

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

export type AccountForm<Values extends FieldValues> = UseFormReturn<Values> &
  FormSubmission;

/** A form that sends one request at a time and keeps its values after a failure. */
export function useAccountForm<Values extends FieldValues>({
  defaultValues,
  fieldByErrorCode = {},
  sendRequest,
}: AccountFormOptions<Values>): AccountForm<Values> {
  const {t} = useTranslation();
  const form = useForm<Values>({defaultValues});
  const {activeName, runAction} = useAsyncAction<'submit'>();

  async function submitValues(values: Values): Promise<void> {
    Keyboard.dismiss();
    form.clearErrors();
    try {
      await sendRequest(values);
    } catch (error) {
      form.setError(
        fieldByErrorCode[getErrorCode(error)] ?? 'root',
        {message: describeError(t, error)},
        {shouldFocus: true},
      );
    }
  }

  return {
    ...form,
    submit: () => void runAction('submit', form.handleSubmit(submitValues)),
    isSubmitting: activeName !== null,
    errorMessage: form.formState.errors.root?.message,
  };
}
