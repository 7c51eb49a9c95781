import mapValues from 'lodash-es/mapValues';
import {useRef, useState} from 'react';
import {useForm, type Resolver, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useToast} from '../../../components/Toast';
import {useAccount} from '../../../context/useAccount';
import {useToday} from '../../../context/useToday';
import type {LocalDate, RecordFields} from '../../../domain/types';
import {
  createRecordDraft,
  parseRecordDraft,
  type RecordDraft,
  type RecordValidationContext,
} from '../../../domain/validation';
import {describeError} from '../../../i18n/describeError';
import {useDiscardGuard, type DiscardGuard} from './useDiscardGuard';
import {useFieldScroller, type FieldScroller} from './useFieldScroller';

export type DraftForm = UseFormReturn<
  RecordDraft,
  RecordValidationContext,
  RecordFields
>;

interface RecordFormOptions {
  /** Read once, so the date that the form opened with survives midnight. */
  initialFields?: Partial<RecordFields>;
  storedDate?: LocalDate;
  writeRecord: (fields: RecordFields) => Promise<unknown>;
}

export interface RecordForm {
  draftForm: DraftForm;
  scroller: FieldScroller;
  discardGuard: DiscardGuard;
  /** True during a write, and from a successful one until the screen has closed. */
  isWriting: boolean;
  /** True from `saveAndClear` until the next change. */
  isCleared: boolean;
  writeError: string | null;
  saveAndClose: () => void;
  /** Saves, and starts the next record with the same category and date. */
  saveAndClear: () => void;
  writeAndClose: (write: () => Promise<unknown>, message: string) => void;
}

const resolveDraft: Resolver<
  RecordDraft,
  RecordValidationContext,
  RecordFields
> = (draft, context) => {
  const result = parseRecordDraft(draft, context!);
  return result.isValid
    ? {values: result.fields, errors: {}}
    : {values: {}, errors: mapValues(result.errors, type => ({type: type!}))};
};

/** The second callback runs after the frame of the first has been drawn. */
function waitForPaint(): Promise<unknown> {
  return new Promise(resolve =>
    requestAnimationFrame(() => requestAnimationFrame(resolve)),
  );
}

export function useRecordForm({
  initialFields,
  storedDate,
  writeRecord,
}: RecordFormOptions): RecordForm {
  const {t} = useTranslation();
  const today = useToday();
  const {data, unlockQueue} = useAccount();
  const showToast = useToast();
  const [defaultValues] = useState(() =>
    createRecordDraft({...initialFields, date: initialFields?.date ?? today}),
  );
  const context = {today, storedDate};
  const draftForm = useForm<RecordDraft, RecordValidationContext, RecordFields>(
    {
      defaultValues,
      context,
      resolver: resolveDraft,
      shouldFocusError: false,
    },
  );
  const {isDirty} = draftForm.formState;
  const discardGuard = useDiscardGuard(isDirty);
  const scroller = useFieldScroller();
  const [isWriting, setIsWriting] = useState(false);
  const [hasSaved, setHasSaved] = useState(false);
  const [writeError, setWriteError] = useState<string | null>(null);
  // A second tap can arrive before the render that follows the first.
  const isLockedRef = useRef(false);

  function setLocked(isLocked: boolean): void {
    isLockedRef.current = isLocked;
    setIsWriting(isLocked);
  }

  /** Resolves to true, with the form still locked, when `write` ran and succeeded. */
  async function runWrite(
    write: () => Promise<unknown>,
    message: string,
  ): Promise<boolean> {
    if (isLockedRef.current) {
      return false;
    }
    setLocked(true);
    setWriteError(null);
    Keyboard.dismiss();
    const previousUnlockCount = data.state.unlockedIds.size;
    try {
      await write();
    } catch (error) {
      setWriteError(describeError(t, error));
      setLocked(false);
      return false;
    }
    if (data.state.unlockedIds.size === previousUnlockCount) {
      showToast(message);
    } else {
      // Closing or clearing the form first would delay the overlay's first frame.
      await unlockQueue.refresh();
      await waitForPaint();
    }
    return true;
  }

  async function writeAndClose(
    write: () => Promise<unknown>,
    message: string,
  ): Promise<void> {
    if (await runWrite(write, message)) {
      discardGuard.closeWithoutPrompt();
    }
  }

  async function writeAndClear(fields: RecordFields): Promise<void> {
    if (await runWrite(() => writeRecord(fields), t('recordForm.savedNext'))) {
      const {categoryId, date} = fields;
      draftForm.reset(createRecordDraft({categoryId, date}));
      scroller.revealField('categoryId');
      setHasSaved(true);
      setLocked(false);
    }
  }

  function submitDraft(onValid: (fields: RecordFields) => Promise<void>): void {
    const result = parseRecordDraft(draftForm.getValues(), context);
    // handleSubmit renders every field again, which only showing errors needs.
    void (result.isValid
      ? onValid(result.fields)
      : draftForm.handleSubmit(onValid, scroller.revealFirstError)());
  }

  return {
    draftForm,
    scroller,
    discardGuard,
    isWriting,
    isCleared: hasSaved && !isDirty,
    writeError,
    saveAndClose: () =>
      submitDraft(fields =>
        writeAndClose(() => writeRecord(fields), t('recordForm.saved')),
      ),
    saveAndClear: () => submitDraft(writeAndClear),
    writeAndClose,
  };
}
